// The Tune panel's choices of key and scale. `onChange` gets the settings that changed.
import { useEffect, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { NOTE_NAMES, SCALES, formatKey } from '#core/scales.js'
import { matchesSettings } from '#core/tuning/index.js'
import { PAGE_MARGIN, colors, spacing } from '#styles/index.js'
import { Option, OptionGroup, OptionRow } from '#views/components/options.js'

const WHITE_KEYS = [0, 2, 4, 5, 7, 9, 11]
// A piano has no black key between E and F.
const BLACK_KEYS = [1, 3, null, 6, 8, 10]
// Keeps the end of the previous scale in view, as a hint that the row scrolls.
const SCALE_SCROLL_MARGIN = 96

const styles = StyleSheet.create({
  keyboard: { gap: spacing.xs },
  // Half a key's width on each side.
  blackKeys: { marginHorizontal: `${50 / WHITE_KEYS.length}%` },
  blackKey: { backgroundColor: colors.tabBarBackground },
  gap: { flex: 1, marginHorizontal: 1 },
  scales: { marginHorizontal: -PAGE_MARGIN },
  scalesContent: { gap: spacing.xs, paddingHorizontal: PAGE_MARGIN },
  scale: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto', paddingHorizontal: 14 }
})

export function KeyPicker ({ settings, suggestedKeys, onChange }) {
  function renderKey (key, style) {
    return <Option key={key} label={NOTE_NAMES[key]} isSelected={settings.key === key} style={style} onPress={() => onChange({ key })} />
  }

  function renderSuggestion ({ key, scale }) {
    const label = formatKey({ key, scale })
    return <Option key={label} label={label} isSelected={matchesSettings(settings, { key, scale })} onPress={() => onChange({ key, scale })} />
  }

  return (
    <OptionGroup label={suggestedKeys.length > 0 ? 'The beat sounds like' : 'Key'}>
      {suggestedKeys.length > 0 && <OptionRow>{suggestedKeys.map(renderSuggestion)}</OptionRow>}
      <View style={styles.keyboard}>
        <View style={styles.blackKeys}>
          <OptionRow>{BLACK_KEYS.map((key) => key === null ? <View key='gap' style={styles.gap} /> : renderKey(key, styles.blackKey))}</OptionRow>
        </View>
        <OptionRow>{WHITE_KEYS.map((key) => renderKey(key))}</OptionRow>
      </View>
    </OptionGroup>
  )
}

export function ScalePicker ({ settings, onChange }) {
  const scrollViewRef = useRef(null)
  const optionOffsetsRef = useRef({})

  function revealScale (scale) {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, (optionOffsetsRef.current[scale] ?? 0) - SCALE_SCROLL_MARGIN) })
  }

  function handleOptionLayout (scale, { nativeEvent }) {
    optionOffsetsRef.current[scale] = nativeEvent.layout.x
    if (scale === settings.scale) revealScale(scale)
  }

  useEffect(() => revealScale(settings.scale), [settings.scale])
  return (
    <OptionGroup label='Scale'>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false} style={styles.scales} contentContainerStyle={styles.scalesContent}>
        {Object.entries(SCALES).map(([scale, { label }]) => (
          <Option
            key={scale}
            label={label}
            isSelected={settings.scale === scale}
            style={styles.scale}
            onLayout={(event) => handleOptionLayout(scale, event)}
            onPress={() => onChange({ scale })}
          />
        ))}
      </ScrollView>
    </OptionGroup>
  )
}
