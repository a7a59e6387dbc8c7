// Draws the lanes on the UI thread. Playing, scrolling and zooming change shared values only, never React state.
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useDerivedValue } from 'react-native-reanimated'

import { createTimelinePicture } from './drawing/timeline-picture.js'
import { PictureCanvas } from './picture-canvas.js'
import { usePitchCurves } from './use-pitch-curves.js'
import { usePitchRange } from './use-pitch-range.js'
import { useTimelineAccessibility } from './use-timeline-accessibility.js'
import { useTimelineEdits } from './use-timeline-edits.js'
import { useTimelineGestures } from './use-timeline-gestures.js'
import { useViewport } from './use-viewport.js'
import { useLiveWaveform } from './use-waveforms.js'

const styles = StyleSheet.create({ canvas: { flex: 1 } })

export function TimelineCanvas ({ scene, layout, font, waveforms, playheadMs, onTakePress }) {
  const viewport = useViewport({ scene, layout, playheadMs })
  const liveWaveform = useLiveWaveform()
  const pitchCurves = usePitchCurves(viewport)
  const { lowCents, highCents } = usePitchRange(pitchCurves, viewport)
  const edits = useTimelineEdits(onTakePress)
  const { gesture, draft } = useTimelineGestures({ scene, layout, viewport, edits })
  const accessibilityProps = useTimelineAccessibility({ scene, viewport, playheadMs, edits })
  const { startMs, spanMs, rowScroll } = viewport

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

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.canvas} {...accessibilityProps}>
        <PictureCanvas picture={picture} />
      </View>
    </GestureDetector>
  )
}
