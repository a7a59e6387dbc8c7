import { memo, useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsRecording } from '#core/recording/index.js'
import { selectOpenSong } from '#core/songs/index.js'
import { activateTake, getTakeReference } from '#core/takes/index.js'
import { colors } from '#styles/index.js'
import { SnackbarStack } from '#views/components/snackbar-stack.js'
import { Page } from '#views/layouts/page.js'

import { LyricsPrompter } from './lyrics-prompter.js'
import { PreRollCount, PreparationStatus } from './panel-overlays.js'
import { RecordingBar } from './recording-bar.js'
import { StudioSheets } from './sheets/studio-sheets.js'
import { StudioControls } from './studio-controls.js'
import { StudioHeader } from './studio-header.js'
import { StudioNotice } from './studio-notice.js'
import { Timeline } from './timeline/timeline.js'
import { TransportBar } from './transport-bar.js'
import { usePlayhead } from './use-playhead.js'

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flex: 1, overflow: 'hidden', backgroundColor: colors.panelBackground }
})

// Memoised, so that opening a sheet does not render the timeline again.
const Panel = memo(function Panel ({ playheadMs, onSheetRequest, onTakePress }) {
  const isRecording = useSelector(selectIsRecording)
  const lyrics = useSelector((state) => selectOpenSong(state).lyrics.trim())
  const showsLyrics = isRecording && lyrics !== ''
  return (
    <>
      {isRecording ? <RecordingBar /> : <TransportBar playheadMs={playheadMs} onTempoPress={() => onSheetRequest('tempo')} />}
      <View style={!showsLyrics && styles.fill}>
        <Timeline playheadMs={playheadMs} isBeatOnly={showsLyrics} onTakePress={onTakePress} onTakeListPress={() => onSheetRequest('takeList')} />
        <PreparationStatus />
        <PreRollCount />
      </View>
      {showsLyrics && <LyricsPrompter lyrics={lyrics} />}
    </>
  )
})

export function StudioPage () {
  const dispatch = useDispatch()
  const playheadMs = usePlayhead()
  const isRecording = useSelector(selectIsRecording)
  // The name outlives `isOpen`, so that the sheet keeps its content while it slides away.
  const [sheet, setSheet] = useState({ name: null, isOpen: false })
  const openSheet = useCallback((name) => setSheet({ name, isOpen: true }), [])
  const closeSheet = () => setSheet({ ...sheet, isOpen: false })
  const chooseTake = useCallback((take) => {
    dispatch(activateTake(getTakeReference(take)))
    openSheet('take')
  }, [dispatch, openSheet])

  // A tap that was queued behind Record can open a sheet, which would cover Stop.
  if (sheet.isOpen && isRecording) closeSheet()
  return (
    <>
      <Page>
        {/* Otherwise `aria-hidden` would toggle view flattening, which detaches the canvas from its surface. */}
        <View collapsable={false} aria-hidden={sheet.isOpen} style={styles.fill}>
          <StudioHeader />
          <View style={styles.panel}>
            <Panel playheadMs={playheadMs} onSheetRequest={openSheet} onTakePress={chooseTake} />
            {!sheet.isOpen && <SnackbarStack />}
          </View>
          <StudioNotice />
          <StudioControls onTunePress={() => openSheet('tune')} onMixPress={() => openSheet('mix')} />
        </View>
      </Page>
      {sheet.name && <StudioSheets {...sheet} onTakePress={chooseTake} onClose={closeSheet} />}
    </>
  )
}
