// The system's share sheet.
import Share from 'react-native-share'

import { convertPathToUrl } from './file-url.js'

export const share = {
  /** Android shares files from the cache directory only. The recipient sees the name in `path`. */
  async shareFile ({ path, mimeType }) {
    await Share.open({ url: convertPathToUrl(path), type: mimeType, failOnCancel: false })
  }
}
