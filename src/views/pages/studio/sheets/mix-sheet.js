import { useDispatch, useSelector } from 'react-redux'

import { requestAutoBalance, selectIsBalancing } from '#core/mix/index.js'
import { selectOpenSong, setMixSettings } from '#core/songs/index.js'
import { isTakeUsable } from '#core/takes/index.js'
import { Button } from '#views/components/button.js'
import { formatDb, formatPercent } from '#views/format.js'

import { SettingSliders } from './setting-sliders.js'
import { Sheet } from './sheet.js'

const SLIDERS = [
  { name: 'vocalDb', label: 'Vocal level', endLabels: ['−24', '+6'], formatValue: formatDb },
  { name: 'beatDb', label: 'Beat level', endLabels: ['−24', '+6'], formatValue: formatDb },
  { name: 'reverb', label: 'Reverb', endLabels: ['Dry', '100 %'], formatValue: formatPercent }
]

export function MixSheet ({ onClose }) {
  const dispatch = useDispatch()
  const song = useSelector(selectOpenSong)
  const isBalancing = useSelector(selectIsBalancing)
  const footer = (
    <Button
      icon='auto-fix'
      label={isBalancing ? 'Balancing' : 'Auto balance'}
      disabled={isBalancing || !song.takes.some(isTakeUsable)}
      onPress={() => dispatch(requestAutoBalance())}
    />
  )
  return (
    <Sheet title='Mix' footer={footer} onClose={onClose}>
      <SettingSliders sliders={SLIDERS} settings={song} onChange={(settings) => dispatch(setMixSettings({ songId: song.id, settings }))} />
    </Sheet>
  )
}
