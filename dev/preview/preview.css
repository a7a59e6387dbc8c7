/* The fonts that the phones install as app assets. */
@font-face { font-family: CommitMono-400Regular; src: url(../../assets/fonts/CommitMono-400Regular.otf); }
@font-face { font-family: CommitMono-700Regular; src: url(../../assets/fonts/CommitMono-700Regular.otf); }
@font-face { font-family: DepartureMono-Regular; src: url(../../assets/fonts/DepartureMono-Regular.otf); }
@font-face { font-family: MaterialDesignIcons; src: url(../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf); }

html, body, #root { height: 100%; margin: 0; }
body { background: #f6f4ef; color: #1e1d1a; font: 13px CommitMono-400Regular, monospace; }
#root { display: flex; overflow: hidden; user-select: none; }
.loading { margin: auto; text-align: center; line-height: 2; }

/* A phone draws no focus ring around a text field. */
#root input[type='text'], #root input:not([type]), #root textarea { outline: none; }

dialog[open] { width: 100%; height: 100%; max-width: none; max-height: none; padding: 0; border: 0; display: grid; place-content: center; text-align: center; background: #d8d8d8; }
button, select { min-height: 36px; padding: 0 12px; border: 1px solid #d3cdc1; border-radius: 0; background: #fdfcfa; color: inherit; font: inherit; }

.workbench { flex: 1; display: flex; align-items: center; justify-content: center; gap: 48px; padding: 16px; background: #ebe6dc; }
.phone { height: min(844px, 100% - 20px); width: 390px; padding: 0; border: 10px solid #0c0e10; border-radius: 44px; overflow: hidden; background: #f6f4ef; display: flex; }
.phone iframe { flex: 1; margin: 24px 0 0; border: 0; }
.workbench:has([name='locked']:checked) .phone { background: #0c0e10; }
.workbench:has([name='locked']:checked) iframe { visibility: hidden; }

.controls { width: 240px; max-height: 100%; overflow: auto; display: grid; gap: 14px; }
.controls h1 { margin: 0; font: 22px DepartureMono-Regular; text-transform: uppercase; }
.controls label { display: grid; gap: 4px; }
.controls .checkbox { display: flex; align-items: center; gap: 8px; }
.controls input { max-width: 240px; font: inherit; accent-color: #1e1d1a; }
.controls output { color: #b3261e; }
