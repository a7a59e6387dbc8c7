// A phone-sized window runs the app. A wider one shows this same page in a phone frame, beside the phone's controls.
const MIN_WORKBENCH_WIDTH = 760

if (window.innerWidth < MIN_WORKBENCH_WIDTH) {
  await import('./app-entry.js')
} else {
  await import('./workbench.js')
}
