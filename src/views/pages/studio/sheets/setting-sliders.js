import { RANGES } from '#core/limits.js'
import { SliderField } from '#views/components/slider-field.js'

/** Each of `sliders` has the `name` of a setting, `formatValue` and props for SliderField. `onChange` gets `{ [name]: value }`. */
export function SettingSliders ({ sliders, settings, onChange }) {
  return sliders.map(({ name, formatValue, ...props }) => (
    <SliderField
      key={name}
      {...props}
      value={settings[name]}
      valueText={formatValue(settings[name])}
      range={RANGES[name]}
      onChange={(value) => onChange({ [name]: value })}
    />
  ))
}
