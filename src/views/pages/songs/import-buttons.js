import { useDispatch, useSelector } from 'react-redux'

import { requestDemo, requestNewSong, selectImportStatus } from '#core/importer/index.js'
import { Button } from '#views/components/button.js'

function ImportButton ({ createAction, ...props }) {
  const dispatch = useDispatch()
  const isImporting = useSelector(selectImportStatus) === 'importing'
  return <Button disabled={isImporting} onPress={() => dispatch(createAction())} {...props} />
}

export function NewSongButton (props) {
  return <ImportButton variant='primary' icon='plus' label='New song' createAction={requestNewSong} {...props} />
}

export function OpenDemoButton () {
  return <ImportButton label='Open demo' createAction={requestDemo} />
}
