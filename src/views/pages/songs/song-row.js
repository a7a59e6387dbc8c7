import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { deleteSong } from '#core/deletion/index.js'
import { isUndeleted } from '#core/songs/index.js'
import { listRecoveredTakes } from '#core/takes/index.js'
import { colors, spacing, textStyles } from '#styles/index.js'
import { Badge } from '#views/components/badge.js'
import { Icon } from '#views/components/icon.js'
import { WaveformBars } from '#views/components/waveform-bars.js'
import { formatCount, formatRecoveredTakes, formatRelativeTime } from '#views/format.js'
import { usePushPage } from '#views/hooks/use-push-page.js'

import { SwipeToDelete } from './swipe-to-delete.js'

export const THUMBNAIL_SIZE = 56

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, justifyContent: 'center', paddingHorizontal: 7, backgroundColor: colors.panelBackground },
  damagedThumbnail: { alignSelf: 'flex-start', alignItems: 'center', backgroundColor: colors.errorBackground },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  errorTitle: { color: colors.errorText }
})

function TitleRow ({ title, children }) {
  return (
    <View style={styles.titleRow}>
      <Text numberOfLines={1} style={textStyles.bodyBold}>{title}</Text>
      {children}
    </View>
  )
}

export const SongRow = memo(function SongRow ({ song }) {
  const dispatch = useDispatch()
  const pushPage = usePushPage()
  const takeCount = song.takes.filter(isUndeleted).length
  const summary = `${takeCount === 0 ? 'No takes' : formatCount(takeCount, 'take')} · ${formatRelativeTime(song.updatedAt)}`
  const recoveredTakes = listRecoveredTakes(song)
  const recoveryText = recoveredTakes.length > 0 ? formatRecoveredTakes(recoveredTakes) : null
  return (
    <SwipeToDelete
      label={[song.title, recoveryText, song.beat.originalName, summary].filter(Boolean).join(', ')}
      onPress={() => pushPage(`/songs/${song.id}`)}
      onDelete={() => dispatch(deleteSong(song.id))}
    >
      <View style={styles.thumbnail}><WaveformBars peaks={song.beat.overviewPeaks} barCount={11} height={30} exponent={3} /></View>
      <View style={styles.text}>
        <TitleRow title={song.title}>
          {song.isDemo && <Badge label='Demo' />}
          {recoveryText && <Badge tone='warning' label={recoveryText} />}
        </TitleRow>
        <Text numberOfLines={1} style={textStyles.secondary}>{song.beat.originalName}</Text>
        <Text numberOfLines={1} style={textStyles.secondary}>{summary}</Text>
      </View>
      <Icon name='chevron-right' color={colors.captionText} />
    </SwipeToDelete>
  )
})

export function DamagedSongRow ({ song: { id, title, error } }) {
  const dispatch = useDispatch()
  return (
    <SwipeToDelete label={`${title}, damaged, ${error.title}. ${error.advice}`} onDelete={() => dispatch(deleteSong(id))}>
      <View style={[styles.thumbnail, styles.damagedThumbnail]}><Icon name='alert-outline' color={colors.errorText} /></View>
      <View style={styles.text}>
        <TitleRow title={title}>{error.code !== 'NEWER_FORMAT' && <Badge tone='error' label='Damaged' />}</TitleRow>
        <Text style={[textStyles.secondary, styles.errorTitle]}>{error.title}</Text>
        <Text style={textStyles.secondary}>{error.advice}</Text>
      </View>
    </SwipeToDelete>
  )
}
