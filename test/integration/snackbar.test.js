import { deleteSong } from '#core/deletion/index.js'
import { requestUndo, selectVisibleSnackbars, showSnackbar } from '#core/snackbar/index.js'
import { listSongTitles } from '#test/support/scenarios.js'
import { launchTestApp } from '#test/support/test-app.js'
import { advanceTime } from '#test/support/timers.js'
import { importSong } from '#test/support/user-actions.js'

import { listMessages } from './support/studio.js'

async function importAndDeleteSong (app, title) {
  app.dispatch(deleteSong((await importSong(app, { name: `${title}.wav` })).id))
}

test('a deletion offers Undo for 8 s', async () => {
  const app = await launchTestApp()
  await importAndDeleteSong(app, 'One')
  await advanceTime(app, 7999)
  expect(listMessages(app)).toEqual(['“One” deleted'])
  await advanceTime(app, 1)
  expect(listMessages(app)).toEqual([])
})

test('each of two deletions gets its own 8 s', async () => {
  const app = await launchTestApp()
  await importAndDeleteSong(app, 'One')
  await advanceTime(app, 5000)
  await importAndDeleteSong(app, 'Two')
  await advanceTime(app, 2999)
  expect(listMessages(app)).toEqual(['“One” deleted', '“Two” deleted'])
  await advanceTime(app, 5000)
  expect(listMessages(app)).toEqual(['“Two” deleted'])
})

test('a fourth deletion starts its 8 s once it is shown', async () => {
  const app = await launchTestApp()
  for (const title of ['One', 'Two', 'Three', 'Four']) await importAndDeleteSong(app, title)
  await advanceTime(app, 15999)
  expect(listMessages(app)).toEqual(['“Four” deleted'])
})

test('Undo restores only the song of its own snackbar', async () => {
  const app = await launchTestApp()
  for (const title of ['One', 'Two']) await importAndDeleteSong(app, title)
  app.dispatch(requestUndo(app.select(selectVisibleSnackbars)[0].id))
  expect(listSongTitles(app)).toEqual(['One'])
  expect(listMessages(app)).toEqual(['“Two” deleted'])
})

test('a message that is already shown is not repeated', async () => {
  const app = await launchTestApp()
  app.dispatch(showSnackbar({ message: 'Not enough space' }))
  app.dispatch(showSnackbar({ message: 'Not enough space' }))
  expect(listMessages(app)).toEqual(['Not enough space'])
})

test('two songs of the same title each get an Undo', async () => {
  const app = await launchTestApp()
  for (const title of ['One', 'One']) await importAndDeleteSong(app, title)
  expect(listMessages(app)).toHaveLength(2)
})
