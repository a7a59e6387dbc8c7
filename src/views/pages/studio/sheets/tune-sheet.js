import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsPlaying, selectIsRawHeard, setIsRawHeard } from '#core/playback/index.js'
import { selectOpenSong } from '#core/songs/index.js'
import { getTakeReference, isTakeUsable, selectActiveTake } from '#core/takes/index.js'
import {
  TUNE_PRESETS, applyTune, applyTuneToAllTakes, getInitialTuneSettings, listSuggestedKeys, matchesSettings, selectRenderProgress
} from '#core/tuning/index.js'
import { spacing } from '#styles/index.js'
import { Button, ButtonRow } from '#views/components/button.js'
import { Option, OptionGroup, OptionRow } from '#views/components/options.js'
import { SwitchField } from '#views/components/switch-field.js'
import { formatPercent } from '#views/format.js'

import { KeyPicker, ScalePicker } from './key-pickers.js'
import { SettingSliders } from './setting-sliders.js'
import { Sheet } from './sheet.js'

const SLIDERS = [
  { name: 'strength', label: 'Strength', formatValue: (strength) => strength === 0 ? 'Off' : `${strength} %` },
  { name: 'speedMs', label: 'Speed', formatValue: (speedMs) => speedMs === 0 ? 'Instant' : `${speedMs} ms` }
]

const styles = StyleSheet.create({
  comparison: { width: 120, flexDirection: 'row', marginRight: spacing.xs }
})

function ComparisonToggle () {
  const dispatch = useDispatch()
  const isRawHeard = useSelector(selectIsRawHeard)
  // Outside this panel, what plays is always what is exported.
  useEffect(() => () => { dispatch(setIsRawHeard(false)) }, [dispatch])
  return (
    <View role='radiogroup' aria-label='Listen to' style={styles.comparison}>
      <Option label='Raw' isSelected={isRawHeard} onPress={() => dispatch(setIsRawHeard(true))} />
      <Option label='Tuned' isSelected={!isRawHeard} onPress={() => dispatch(setIsRawHeard(false))} />
    </View>
  )
}

function ApplyButton ({ renderState, onPress }) {
  const progress = useSelector(selectRenderProgress)
  const labels = { rendering: `Tuning ${formatPercent(progress)}`, failed: 'Retry' }
  return <Button isInRow variant='primary' label={labels[renderState] ?? 'Apply'} onPress={onPress} />
}

export function TuneSheet ({ onClose }) {
  const dispatch = useDispatch()
  const song = useSelector(selectOpenSong)
  const take = useSelector(selectActiveTake)
  const isPlaying = useSelector(selectIsPlaying)
  const [settings, setSettings] = useState(() => getInitialTuneSettings(song, take))
  const changeSettings = (changes) => setSettings((currentSettings) => ({ ...currentSettings, ...changes }))

  function submitSettings (action) {
    dispatch(action)
    dispatch(setIsRawHeard(false))
    // Someone who is listening keeps adjusting; otherwise the TUNE lane is what shows the result.
    if (!isPlaying) onClose()
  }

  const footer = (
    <ButtonRow>
      {song.takes.filter(isTakeUsable).length > 1 && (
        <Button isInRow label='Apply to all' onPress={() => submitSettings(applyTuneToAllTakes({ songId: song.id, settings }))} />
      )}
      <ApplyButton renderState={take.tune.renderState} onPress={() => submitSettings(applyTune({ ...getTakeReference(take), settings }))} />
    </ButtonRow>
  )

  return (
    <Sheet title={`Tune T${take.number}`} headerControl={take.tune.tunedPath && <ComparisonToggle />} footer={footer} onClose={onClose}>
      <KeyPicker settings={settings} suggestedKeys={listSuggestedKeys(song.beat)} onChange={changeSettings} />
      <ScalePicker settings={settings} onChange={changeSettings} />
      <OptionGroup label='Style'>
        <OptionRow>
          {TUNE_PRESETS.map((preset) => (
            <Option key={preset.name} label={preset.name} isSelected={matchesSettings(settings, preset.settings)} onPress={() => changeSettings(preset.settings)} />
          ))}
        </OptionRow>
      </OptionGroup>
      <View>
        <SettingSliders sliders={SLIDERS} settings={settings} onChange={changeSettings} />
        <SwitchField label='Keep vibrato' isOn={settings.keepVibrato} onChange={(keepVibrato) => changeSettings({ keepVibrato })} />
      </View>
    </Sheet>
  )
}
