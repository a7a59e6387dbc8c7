// A small static waveform made of plain views.
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors } from '#styles/index.js'

const BAR_WIDTH = 2
// Keeps silence flat, where normalising would divide by zero.
const MIN_FULL_SCALE = 0.01

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, backgroundColor: colors.beatWaveform }
})

const computeMean = (values) => values.reduce((sum, value) => sum + value / values.length, 0)

/** Averages `peaks` into `barCount` bars, with the highest at `height`. An `exponent` above 1 adds contrast. */
export const WaveformBars = memo(function WaveformBars ({ peaks, barCount, height, exponent = 1 }) {
  const peaksPerBar = peaks.length / barCount
  const barPeaks = Array.from({ length: barCount }, (_, index) => computeMean(peaks.slice(index * peaksPerBar, (index + 1) * peaksPerBar)))
  const fullScale = Math.max(MIN_FULL_SCALE, ...barPeaks)
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {barPeaks.map((peak, index) => <View key={index} style={[styles.bar, { height: height * (peak / fullScale) ** exponent }]} />)}
    </View>
  )
})
