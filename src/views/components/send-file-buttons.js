import { useDispatch } from 'react-redux'

import { saveFile, shareFile } from '#core/sharing/index.js'

import { Button, ButtonRow } from './button.js'

/** `file` is `{ path, mimeType }`. */
export function SendFileButtons ({ file }) {
  const dispatch = useDispatch()
  return (
    <ButtonRow>
      <Button isInRow icon='tray-arrow-down' label='Save' onPress={() => dispatch(saveFile(file))} />
      <Button isInRow variant='primary' icon='export-variant' label='Share' onPress={() => dispatch(shareFile(file))} />
    </ButtonRow>
  )
}
