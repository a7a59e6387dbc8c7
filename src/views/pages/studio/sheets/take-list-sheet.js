import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectActiveTake, selectHeardSegments, selectTakes } from '#core/takes/index.js'
import { textStyles } from '#styles/index.js'
import { Badge } from '#views/components/badge.js'
import { ListRow } from '#views/components/list-row.js'

import { Sheet } from './sheet.js'
import { describeTake } from './take-description.js'

function getBadgeLabel (take, segments) {
  if (take.muted) return 'Muted'
  if (take.isLayer) return 'Layer'
  return segments.some((segment) => segment.take === take) ? null : 'Unused'
}

export function TakeListSheet ({ onTakePress, onClose }) {
  const takes = useSelector(selectTakes)
  const activeTake = useSelector(selectActiveTake)
  const segments = useSelector(selectHeardSegments)

  function renderRow (take) {
    const badgeLabel = getBadgeLabel(take, segments)
    return (
      <ListRow
        key={take.id}
        icon={take === activeTake ? 'square' : 'square-outline'}
        title={take.label}
        titleStyle={take === activeTake ? textStyles.bodyBold : textStyles.body}
        badge={badgeLabel && <Badge label={badgeLabel} />}
        subtitle={describeTake(take)}
        accessibilityHint={badgeLabel}
        aria-selected={take === activeTake}
        onPress={() => onTakePress(take)}
      />
    )
  }

  return (
    <Sheet title='Takes' subtitle='Tap a take to use it.' onClose={onClose}>
      <View>{takes.map(renderRow).reverse()}</View>
    </Sheet>
  )
}
