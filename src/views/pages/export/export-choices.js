import { useDispatch, useSelector } from 'react-redux'

import { chooseExportOption, selectExport, selectExportObstacle, selectIsExporting, selectUntunedTakes } from '#core/exports/index.js'
import { selectHeardSegments } from '#core/takes/index.js'
import { Notice } from '#views/components/notice.js'
import { Option, OptionGroup, OptionRow } from '#views/components/options.js'
import { formatTakeLabels } from '#views/format.js'

const OBSTACLE_TEXTS = {
  noTakes: { title: 'Nothing to export yet', text: 'Go back and record a take first.' },
  noAudibleTakes: { title: 'Every take is muted', text: 'Unmute a take to export the vocal.' }
}

function ExportOption ({ name, value, ...props }) {
  const dispatch = useDispatch()
  const isSelected = useSelector((state) => selectExport(state)[name] === value)
  const isExporting = useSelector(selectIsExporting)
  return <Option isSelected={isSelected} disabled={isExporting} onPress={() => isSelected || dispatch(chooseExportOption({ [name]: value }))} {...props} />
}

function getVocalLabel (segments, untunedTakes) {
  if (untunedTakes.length === 0) return 'Tuned vocal'
  return segments.every(({ take }) => untunedTakes.includes(take)) ? 'Raw vocal' : 'Vocal'
}

function RawTakesNotice ({ takes }) {
  const isSingle = takes.length === 1
  return (
    <Notice
      tone='warning'
      title={`${formatTakeLabels(takes)} ${isSingle ? "isn't" : "aren't"} tuned yet`}
      text={`Export ${isSingle ? 'it' : 'them'} raw, or go back and tune first.`}
    />
  )
}

export function ExportChoices () {
  const isVocal = useSelector((state) => selectExport(state).content === 'vocal')
  const obstacle = useSelector(selectExportObstacle)
  const segments = useSelector(selectHeardSegments)
  const untunedTakes = useSelector(selectUntunedTakes)
  return (
    <>
      <OptionGroup label='Format'>
        <OptionRow>
          <ExportOption name='format' value='m4a' label='M4A' description='Small, for sharing' />
          <ExportOption name='format' value='wav' label='WAV' description='16-bit, for editing' />
        </OptionRow>
      </OptionGroup>
      <OptionGroup label='Content'>
        <OptionRow>
          <ExportOption name='content' value='mix' label='Full mix' description='Vocal and beat' />
          <ExportOption name='content' value='vocal' label={getVocalLabel(segments, untunedTakes)} description='No beat' />
        </OptionRow>
      </OptionGroup>
      {obstacle && <Notice tone='warning' {...OBSTACLE_TEXTS[obstacle]} />}
      {isVocal && untunedTakes.length > 0 && <RawTakesNotice takes={untunedTakes} />}
    </>
  )
}
