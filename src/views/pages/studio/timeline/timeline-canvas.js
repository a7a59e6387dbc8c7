// Draws the lanes on the UI thread. Playing, scrolling and zooming change shared values only, never React state.
import { useFont } from '@shopify/react-native-skia'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useDerivedValue } from 'react-native-reanimated'

import { TIMELINE_FONT_SIZE } from '#styles/index.js'

import fontAsset from '../../../../../assets/fonts/CommitMono-400Regular.otf'
import { createTimelinePicture } from './drawing/timeline-picture.js'
import { PictureCanvas } from './picture-canvas.js'
import { usePitchCurves } from './use-pitch-curves.js'
import { usePitchRange } from './use-pitch-range.js'
import { useTimelineAccessibility } from './use-timeline-accessibility.js'
import { useTimelineEdits } from './use-timeline-edits.js'
import { useTimelineGestures } from './use-timeline-gestures.js'
import { useViewport } from './use-viewport.js'
import { useLiveWaveform, useWaveforms } from './use-waveforms.js'

const styles = StyleSheet.create({ canvas: { flex: 1 } })

function Lanes ({ scene, layout, font, viewport, playheadMs, draft, waveforms, liveWaveform, pitchCurves, pitchRange }) {
  const { startMs, spanMs, rowScroll } = viewport
  const { lowCents, highCents } = pitchRange
  const picture = useDerivedValue(() => createTimelinePicture({
    scene,
    layout,
    font,
    startMs: startMs.get(),
    spanMs: spanMs.get(),
    rowScroll: rowScroll.get(),
    playheadMs: playheadMs.get(),
    draft: draft.get(),
    waveforms: waveforms.get(),
    liveWaveform: liveWaveform.get(),
    pitchCurves: pitchCurves.get(),
    pitchRange: { lowCents: lowCents.get(), highCents: highCents.get() }
  }))
  return <PictureCanvas picture={picture} />
}

export function TimelineCanvas ({ scene, layout, playheadMs, onTakePress }) {
  const font = useFont(fontAsset, TIMELINE_FONT_SIZE)
  const viewport = useViewport({ scene, layout, playheadMs })
  const waveforms = useWaveforms()
  const liveWaveform = useLiveWaveform()
  const pitchCurves = usePitchCurves(viewport)
  const pitchRange = usePitchRange(pitchCurves, viewport)
  const edits = useTimelineEdits(onTakePress)
  const { gesture, draft } = useTimelineGestures({ scene, layout, viewport, edits })
  const accessibilityProps = useTimelineAccessibility({ scene, viewport, playheadMs, edits })
  // The hooks above start loading at once, so that the first frame drawn usually has its data.
  const canDraw = font !== null && layout.width > 0

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.canvas} {...accessibilityProps}>
        {canDraw && <Lanes {...{ scene, layout, font, viewport, playheadMs, draft, waveforms, liveWaveform, pitchCurves, pitchRange }} />}
      </View>
    </GestureDetector>
  )
}
