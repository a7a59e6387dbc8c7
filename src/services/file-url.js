// Converts between paths and the file:// URLs that the picker and the share sheet use.
const FILE_SCHEME = 'file://'

// encodeURI would keep "#" and "?", which end the path of a URL.
export function convertPathToUrl (path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/')
}

export function convertUrlToPath (url) {
  return decodeURIComponent(url.slice(FILE_SCHEME.length))
}
