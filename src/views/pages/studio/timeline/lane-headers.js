// The text over the lanes, which does not move with them.
import { StyleSheet, Text, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsRecording } from '#core/recording/index.js'
import { formatKey } from '#core/scales.js'
import { selectOpenSong } from '#core/songs/index.js'
import { selectActiveTake, selectTakes } from '#core/takes/index.js'
import { selectRenderProgress } from '#core/tuning/index.js'
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, colors, spacing, textStyles } from '#styles/index.js'
import { ChromeText } from '#views/components/chrome-text.js'
import { Icon } from '#views/components/icon.js'
import { ProgressBar } from '#views/components/progress.js'
import { DIMMED_STYLE, Touchable } from '#views/components/touchable.js'
import { formatCount, formatPercent } from '#views/format.js'

import { LANE_HEADER_HEIGHT } from './lane-layout.js'

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, paddingHorizontal: spacing.sm, pointerEvents: 'none' },
  header: { height: LANE_HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  name: { flexShrink: 0, color: colors.panelText, backgroundColor: colors.panelLane },
  caption: { flex: 1, textAlign: 'right' },
  tunedCaption: { color: colors.tunedPitch },
  progress: { position: 'absolute', left: 0, right: 0, top: 0, height: 2 },
  hintArea: { justifyContent: 'center' },
  hint: { color: colors.panelCaptionText, textAlign: 'center' },
  // The touch area reaches up into the BEAT lane, so that it takes nothing from the takes below.
  takeListButton: {
    position: 'absolute',
    right: 0,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: MIN_TOUCH_SIZE - LANE_HEADER_HEIGHT,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    backgroundColor: colors.hitTestBackground
  }
})

function LaneHeader ({ lane, name, caption, captionStyle, children }) {
  return (
    <View style={[styles.overlay, styles.header, { top: lane.top }]}>
      <ChromeText style={[textStyles.timeline, styles.name]}>{name}</ChromeText>
      {caption && <ChromeText style={[textStyles.timeline, styles.caption, captionStyle]}>{caption}</ChromeText>}
      {children}
    </View>
  )
}

function LaneHint ({ lane, children }) {
  return (
    <View style={[styles.overlay, styles.hintArea, { top: lane.top + LANE_HEADER_HEIGHT / 2, height: lane.height - LANE_HEADER_HEIGHT / 2 }]}>
      <Text maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={[textStyles.secondary, styles.hint]}>{children}</Text>
    </View>
  )
}

function TuneHeader ({ lane }) {
  const renderingTake = useSelector((state) => selectTakes(state).find(({ tune }) => tune.renderState === 'rendering'))
  const progress = useSelector(selectRenderProgress)
  const take = useSelector(selectActiveTake)
  if (renderingTake) {
    return (
      <LaneHeader lane={lane} name='TUNE' caption={`Tuning ${renderingTake.label} · ${formatPercent(progress)}`} captionStyle={styles.tunedCaption}>
        <ProgressBar label={`Tuning ${renderingTake.label}`} progress={progress} color={colors.tunedPitch} style={styles.progress} />
      </LaneHeader>
    )
  }
  if (take?.tune.renderState === 'ready') {
    const { strength, speedMs } = take.tune
    return <LaneHeader lane={lane} name='TUNE' caption={`${formatKey(take.tune)} · ${strength} % · ${speedMs} ms`} captionStyle={styles.tunedCaption} />
  }
  const isUntuned = take?.tune.tunedPath === null && take.state !== 'recording'
  return <LaneHeader lane={lane} name='TUNE' caption={isUntuned ? `${take.label} is not tuned yet` : null} />
}

export function LaneHeaders ({ layout: { beat, vocal, tune }, isBeatOnly, onTakeListPress }) {
  const beatName = useSelector((state) => selectOpenSong(state).beat.originalName)
  const takeCount = useSelector(selectTakes).length
  const isRecording = useSelector(selectIsRecording)
  const beatHeader = <LaneHeader lane={beat} name='BEAT' caption={beatName || null} />
  if (isBeatOnly) return beatHeader
  return (
    <>
      {beatHeader}
      <LaneHeader lane={vocal} name='VOCAL' caption={isRecording && formatCount(takeCount, 'take')} />
      <TuneHeader lane={tune} />
      {takeCount === 0 && <LaneHint lane={vocal}>{'Tap the red button and sing\nafter the four counts.'}</LaneHint>}
      {takeCount === 0 && <LaneHint lane={tune}>Your pitch will show here.</LaneHint>}
      {takeCount > 0 && !isRecording && (
        <Touchable
          aria-label={`List ${formatCount(takeCount, 'take')}`}
          style={[styles.takeListButton, { top: vocal.top + LANE_HEADER_HEIGHT - MIN_TOUCH_SIZE }]}
          pressedStyle={DIMMED_STYLE}
          onPress={onTakeListPress}
        >
          <ChromeText style={textStyles.timeline}>{formatCount(takeCount, 'take')}</ChromeText>
          <Icon name='chevron-right' size={16} color={colors.panelCaptionText} />
        </Touchable>
      )}
    </>
  )
}
