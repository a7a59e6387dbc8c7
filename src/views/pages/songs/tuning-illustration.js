// A wavering grey line and the stepped cyan line that tuning makes of it.
import { Canvas, Path } from '@shopify/react-native-skia'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

import { PAGE_MARGIN, colors } from '#styles/index.js'
import { ErrorBoundary } from '#views/components/error-boundary.js'

const GRID_LINE_COUNT = 6
const POINT_COUNT = 240
const SIDE_INSET = 0.055
// Each note is a grid line, counted from the top, and how far off it the singer is.
const NOTES = [{ line: 5, error: -0.4 }, { line: 3, error: 0.55 }, { line: 4, error: -0.5 }, { line: 2, error: 0.55 }, { line: 4, error: 0.35 }]

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.panelBackground },
  canvas: { flex: 1 }
})

// Each point moves `glideRate` of the way to the position that `getTargetLine` gives for its note.
function createPitchPath ({ width, lineSpacing }, glideRate, getTargetLine) {
  let line = NOTES[0].line - 1
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const fraction = index / POINT_COUNT
    line += glideRate * (getTargetLine(NOTES[Math.floor(fraction * NOTES.length)], index) - line)
    return `${width * (SIDE_INSET + fraction * (1 - 2 * SIDE_INSET))} ${line * lineSpacing}`
  })
  return `M${points.join('L')}`
}

export function TuningIllustration () {
  const windowSize = useWindowDimensions()
  const height = Math.round(windowSize.height / 6)
  const grid = { width: windowSize.width - 2 * PAGE_MARGIN, lineSpacing: height / (GRID_LINE_COUNT + 1) }
  const gridPath = Array.from({ length: GRID_LINE_COUNT }, (_, index) => `M0 ${(index + 1) * grid.lineSpacing}H${grid.width}`).join('')
  const sungPath = createPitchPath(grid, 0.25, ({ line, error }, index) => line + error + 0.3 * Math.sin(index / 2.6))
  const tunedPath = createPitchPath(grid, 0.45, ({ line }) => line)
  return (
    <ErrorBoundary renderFallback={() => null}>
      <View aria-hidden style={[styles.panel, { height }]}>
        <Canvas style={styles.canvas}>
          <Path path={gridPath} style='stroke' strokeWidth={1} color={colors.panelGrid} />
          <Path path={sungPath} style='stroke' strokeWidth={1.25} strokeJoin='round' color={colors.detectedPitch} />
          <Path path={tunedPath} style='stroke' strokeWidth={2.5} strokeJoin='round' strokeCap='round' color={colors.tunedPitch} />
        </Canvas>
      </View>
    </ErrorBoundary>
  )
}
