// The browser's file chooser and downloads, which stand in for the phone's picker and share sheet.

async function postToPhone (endpoint, body) {
  const response = await fetch(`/phone/${endpoint}`, { method: 'POST', body })
  if (!response.ok) throw new Error(`${endpoint} answered ${response.status}: ${await response.text()}`)
  return response
}

/** Resolves with `{ uri, name }` of a copy on the virtual phone. */
export async function uploadFile (file) {
  const response = await postToPhone('upload', file)
  return { uri: await response.text(), name: file.name }
}

export async function pickFile (accept) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept })
  await new Promise((resolve) => {
    input.addEventListener('change', resolve)
    input.addEventListener('cancel', resolve)
    input.click()
  })
  return input.files.length > 0 ? uploadFile(input.files[0]) : null
}

export async function downloadFile ({ path }) {
  const response = await postToPhone('download', path)
  const href = URL.createObjectURL(await response.blob())
  Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click()
  URL.revokeObjectURL(href)
  return true
}
