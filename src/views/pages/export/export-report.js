// The card that describes the file: estimated before the export, and measured after it.
import { StyleSheet, Text, View } from 'react-native'
import { useSelector } from 'react-redux'

import { createExportFileName, estimateExportByteCount, isPeakTooHigh, selectExport } from '#core/exports/index.js'
import { selectSongLengthMs } from '#core/mix/index.js'
import { getFileName, selectOpenSong } from '#core/songs/index.js'
import { colors, fonts, spacing, textStyles } from '#styles/index.js'
import { Icon } from '#views/components/icon.js'
import { Notice } from '#views/components/notice.js'
import { WaveformBars } from '#views/components/waveform-bars.js'
import { formatByteCount, formatClock, formatSigned } from '#views/format.js'

const styles = StyleSheet.create({
  preview: { gap: 2, paddingTop: spacing.lg, borderTopWidth: 1, borderColor: colors.divider },
  report: { gap: spacing.md },
  card: { paddingHorizontal: spacing.lg, backgroundColor: colors.panelBackground },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md, paddingVertical: spacing.md },
  fileName: { flex: 1, color: colors.panelText },
  waveform: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: spacing.sm, borderTopWidth: 1, borderColor: colors.panelGrid },
  caption: { color: colors.panelCaptionText },
  value: { color: colors.panelText },
  flaggedValue: { fontFamily: fonts.bold, color: colors.panelErrorText },
  footnote: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footnoteText: { flexShrink: 1 }
})

export function ExportPreview () {
  const { title, beat: { sampleRate } } = useSelector(selectOpenSong)
  const { format, content } = useSelector(selectExport)
  const lengthMs = useSelector(selectSongLengthMs)
  return (
    <View style={styles.preview}>
      <Text style={textStyles.bodyBold}>{createExportFileName({ title, content, format })}</Text>
      <Text style={textStyles.secondary}>
        {formatClock(lengthMs)} · about {formatByteCount(estimateExportByteCount({ format, sampleRate, lengthMs }))}
      </Text>
    </View>
  )
}

function ReportRow ({ label, value, isFlagged }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text style={[textStyles.secondary, styles.caption]}>{label}</Text>
      <Text style={[textStyles.secondary, isFlagged ? styles.flaggedValue : styles.value]}>{value}</Text>
    </View>
  )
}

export function ExportReport ({ report: { record, file, overviewPeaks } }) {
  const isPeakFlagged = isPeakTooHigh(record.peakDbfs)
  return (
    <View style={styles.report}>
      <View style={styles.card}>
        <View style={styles.heading}>
          <Text numberOfLines={1} ellipsizeMode='middle' style={[textStyles.bodyBold, styles.fileName]}>{getFileName(file.path)}</Text>
          <Text style={[textStyles.secondary, styles.caption]}>{formatByteCount(file.byteCount)}</Text>
        </View>
        <View style={styles.waveform}><WaveformBars peaks={overviewPeaks} barCount={overviewPeaks.length} height={44} /></View>
        <ReportRow label='File length' value={formatClock(record.lengthMs, 3)} />
        <ReportRow label='Beat length' value={formatClock(record.beatLengthMs, 3)} />
        <ReportRow label='Sample rate' value={`${record.sampleRate} Hz`} />
        <ReportRow label='Channels' value={record.channels === 1 ? 'Mono' : 'Stereo'} />
        <ReportRow label='Peak' value={`${formatSigned(record.peakDbfs, 1)} dBFS`} isFlagged={isPeakFlagged} />
      </View>
      <View style={styles.footnote}>
        <Icon name='check' size={16} color={colors.successText} />
        <Text style={[textStyles.caption, styles.footnoteText]}>Measured from the saved file</Text>
      </View>
      {isPeakFlagged && <Notice tone='error' title='The peak is above −1.0 dBFS' text='It may distort on some players. Lower the levels in Mix, or export a WAV.' />}
    </View>
  )
}
