import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { Outlet, useLocation, useNavigate } from 'react-router-native'

import { selectIsLoaded } from '#core/app/index.js'
import { colors, fonts, textStyles } from '#styles/index.js'
import { ChromeText } from '#views/components/chrome-text.js'
import { Icon } from '#views/components/icon.js'
import { Touchable } from '#views/components/touchable.js'
import { useBackButton } from '#views/hooks/use-back-button.js'

import { Page } from './page.js'

const TABS = [
  { path: '/', label: 'Songs', icon: 'playlist-music' },
  { path: '/calibrate', label: 'Calibrate', icon: 'metronome' },
  { path: '/settings', label: 'Settings', icon: 'cog-outline' }
]

const styles = StyleSheet.create({
  tabBar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.controlOutline, backgroundColor: colors.tabBarBackground },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  selectedLabel: { fontFamily: fonts.bold, color: colors.bodyText }
})

export function TabLayout () {
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const insets = useSafeAreaInsets()
  const isLoaded = useSelector(selectIsLoaded)
  const openTab = (path) => navigate(path, { replace: true })
  useBackButton(() => openTab('/'), pathname !== '/')
  return (
    <>
      <Page key={pathname} isAboveTabBar><Outlet /></Page>
      <View role='tablist' style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ path, label, icon }) => (
          <Touchable key={path} role='tab' aria-label={label} aria-selected={path === pathname} style={styles.tab} disabled={!isLoaded} onPress={() => openTab(path)}>
            <Icon name={icon} color={path === pathname ? colors.primaryAction : colors.captionText} />
            <ChromeText style={[textStyles.caption, path === pathname && styles.selectedLabel]}>{label}</ChromeText>
          </Touchable>
        ))}
      </View>
    </>
  )
}
