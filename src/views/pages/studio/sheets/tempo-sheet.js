import { useState } from 'react'
import { StyleSheet, Text } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { RANGES } from '#core/limits.js'
import { selectOpenSong, setTempo } from '#core/songs/index.js'
import { DEFAULT_BPM, MIN_TEMPO_TAP_COUNT, appendTempoTap, computeTapTempo } from '#core/tempo/index.js'
import { colors, spacing, textStyles } from '#styles/index.js'
import { Button, ButtonRow } from '#views/components/button.js'
import { ChromeText } from '#views/components/chrome-text.js'
import { TapPad } from '#views/components/tap-pad.js'

import { Sheet } from './sheet.js'

const styles = StyleSheet.create({
  pad: { minHeight: 140, gap: spacing.sm },
  tempo: { color: colors.panelText },
  advice: { color: colors.panelCaptionText, textAlign: 'center' }
})

export function TempoSheet ({ onClose }) {
  const dispatch = useDispatch()
  const song = useSelector(selectOpenSong)
  const [tapTimesMs, setTapTimesMs] = useState([])
  const bpm = song.bpm ?? DEFAULT_BPM
  const needsMoreTaps = tapTimesMs.length > 0 && tapTimesMs.length < MIN_TEMPO_TAP_COUNT
  const changeTempo = (newBpm) => dispatch(setTempo({ songId: song.id, bpm: newBpm }))

  function handleTap (tapTimeMs) {
    const newTapTimesMs = appendTempoTap(tapTimesMs, tapTimeMs)
    const tappedBpm = computeTapTempo(newTapTimesMs)
    setTapTimesMs(newTapTimesMs)
    if (tappedBpm) changeTempo(tappedBpm)
  }

  return (
    <Sheet title='Tempo' subtitle='Sets the count-in. The beat never changes.' onClose={onClose}>
      <TapPad label={`Tap tempo, ${Math.round(bpm)} BPM`} style={styles.pad} onTap={handleTap}>
        <ChromeText style={[textStyles.display, styles.tempo]}>{Math.round(bpm)} BPM</ChromeText>
        <Text style={[textStyles.secondary, styles.advice]}>{needsMoreTaps ? 'Keep tapping' : 'Tap here in time with the beat'}</Text>
      </TapPad>
      <ButtonRow>
        <Button isInRow label='Half ÷2' aria-label='Halve tempo' disabled={bpm / 2 < RANGES.bpm.min} onPress={() => changeTempo(bpm / 2)} />
        <Button isInRow label='Double ×2' aria-label='Double tempo' disabled={bpm * 2 > RANGES.bpm.max} onPress={() => changeTempo(bpm * 2)} />
      </ButtonRow>
    </Sheet>
  )
}
