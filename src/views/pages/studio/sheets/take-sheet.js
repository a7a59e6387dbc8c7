import { useState } from 'react'
import { StyleSheet, Text, TextInput, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { deleteTake } from '#core/deletion/index.js'
import { MAX_LABEL_LENGTH } from '#core/limits.js'
import {
  activateWholeTake, getTakeReference, measureCoverage, renameTake, selectActiveTake, selectHeardSegments, selectTake, setTakeSettings
} from '#core/takes/index.js'
import { BUTTON_HEIGHT, colors, fonts, spacing, textStyles } from '#styles/index.js'
import { Button } from '#views/components/button.js'
import { Icon } from '#views/components/icon.js'
import { Notice } from '#views/components/notice.js'
import { SwitchField } from '#views/components/switch-field.js'
import { formatDb, formatDuration, formatOffset, formatPercent, formatTakeLabels } from '#views/format.js'
import { useTextDraft } from '#views/hooks/use-text-draft.js'

import { SettingSliders } from './setting-sliders.js'
import { Sheet } from './sheet.js'
import { describeTake } from './take-description.js'

const formatPan = (pan) => pan === 0 ? 'Centre' : `${formatPercent(Math.abs(pan))} ${pan < 0 ? 'left' : 'right'}`

const SLIDERS = [
  { name: 'nudgeMs', label: 'Nudge', formatValue: formatOffset, isCentered: true, hasSteppers: true, endLabels: ['Earlier', 'Later'] },
  { name: 'gainDb', label: 'Level', formatValue: formatDb, isCentered: true },
  { name: 'pan', label: 'Pan', formatValue: formatPan, isCentered: true }
]

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputBox: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md, borderWidth: 1, borderColor: colors.controlOutline },
  input: { flex: 1, minWidth: 0, minHeight: BUTTON_HEIGHT, paddingHorizontal: spacing.md, fontFamily: fonts.regular, fontSize: 15, color: colors.bodyText }
})

function LabelField ({ take }) {
  const dispatch = useDispatch()
  const inputProps = useTextDraft(take.label, MAX_LABEL_LENGTH, (label) => dispatch(renameTake({ ...getTakeReference(take), label })))
  return (
    <View style={styles.field}>
      <Text style={textStyles.label}>Label</Text>
      <View style={styles.inputBox}>
        <TextInput {...inputProps} aria-label='Label' style={styles.input} />
        <Icon name='pencil-outline' size={18} color={colors.captionText} />
      </View>
    </View>
  )
}

function CoverageNotice ({ take }) {
  const dispatch = useDispatch()
  const { coveringTakes, coveredMs } = measureCoverage(useSelector(selectHeardSegments), take)
  return coveringTakes.length > 0 && (
    <Notice
      tone='info'
      text={`${formatTakeLabels(coveringTakes)} ${coveringTakes.length === 1 ? 'covers' : 'cover'} ${formatDuration(coveredMs)}`}
      action={{ label: 'Use whole take', onPress: () => dispatch(activateWholeTake(getTakeReference(take))) }}
    />
  )
}

export function TakeSheet ({ onClose }) {
  const dispatch = useDispatch()
  // The sheet stays with the take that it opened for, also while it slides away after a deletion.
  const activeTake = useSelector(selectActiveTake)
  const [reference] = useState(() => getTakeReference(activeTake))
  const take = useSelector((state) => selectTake(state, reference))
  const changeSettings = (settings) => dispatch(setTakeSettings({ ...reference, settings }))

  function handleDelete () {
    dispatch(deleteTake(reference))
    onClose()
  }

  const footer = <Button variant='destructive' icon='trash-can-outline' label='Delete take' onPress={handleDelete} />
  return take && (
    <Sheet title={`T${take.number}`} subtitle={`Starts at ${describeTake(take)}`} footer={footer} onClose={onClose}>
      <CoverageNotice take={take} />
      <LabelField take={take} />
      <SettingSliders sliders={SLIDERS} settings={take} onChange={changeSettings} />
      <View>
        <SwitchField label='Play with other takes' isOn={take.isLayer} onChange={(isLayer) => changeSettings({ isLayer })} />
        <SwitchField label='Mute' isOn={take.muted} onChange={(muted) => changeSettings({ muted })} />
      </View>
    </Sheet>
  )
}
