import { Route, Routes } from 'react-router-native'

import { RootLayout } from './layouts/root-layout.js'
import { SongLayout } from './layouts/song-layout.js'
import { TabLayout } from './layouts/tab-layout.js'
import { CalibratePage } from './pages/calibrate/calibrate-page.js'
import { ExportPage } from './pages/export/export-page.js'
import { LyricsPage } from './pages/lyrics/lyrics-page.js'
import { LicencesPage } from './pages/settings/licences-page.js'
import { SettingsPage } from './pages/settings/settings-page.js'
import { SongsPage } from './pages/songs/songs-page.js'
import { StudioPage } from './pages/studio/studio-page.js'

export function AppRoutes () {
  return (
    <Routes>
      <Route element={<RootLayout />}>
        <Route element={<TabLayout />}>
          <Route index element={<SongsPage />} />
          <Route path='calibrate' element={<CalibratePage />} />
          <Route path='settings' element={<SettingsPage />} />
        </Route>
        <Route path='licences' element={<LicencesPage />} />
        <Route path='songs/:songId' element={<SongLayout />}>
          <Route index element={<StudioPage />} />
          <Route path='export' element={<ExportPage />} />
          <Route path='lyrics' element={<LyricsPage />} />
        </Route>
      </Route>
    </Routes>
  )
}
