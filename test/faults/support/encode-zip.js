// Writes a zip of stored entries without the engine, which refuses to create a bad one.
import { crc32 } from 'node:zlib'

function encodeFields (...fields) {
  return Buffer.concat(fields.map(([byteCount, value]) => {
    const bytes = Buffer.alloc(byteCount)
    if (value) bytes.writeUIntLE(value, 0, byteCount)
    return bytes
  }))
}

/** `contentsByName` maps each entry name to a Buffer. */
export function encodeZip (contentsByName) {
  const localParts = []
  const directoryParts = []
  let offset = 0
  for (const [name, content] of Object.entries(contentsByName)) {
    const nameBytes = Buffer.from(name)
    // Version needed, flags to modification date, checksum, both sizes, name length, extra length.
    const commonFields = encodeFields([2, 10], [8, 0], [4, crc32(content)], [4, content.length], [4, content.length], [2, nameBytes.length], [2, 0])
    const localEntry = Buffer.concat([encodeFields([4, 0x04034b50]), commonFields, nameBytes, content])
    directoryParts.push(Buffer.concat([encodeFields([4, 0x02014b50], [2, 10]), commonFields, encodeFields([10, 0], [4, offset]), nameBytes]))
    localParts.push(localEntry)
    offset += localEntry.length
  }
  const directory = Buffer.concat(directoryParts)
  const entryCount = localParts.length
  const endRecord = encodeFields([4, 0x06054b50], [4, 0], [2, entryCount], [2, entryCount], [4, directory.length], [4, offset], [2, 0])
  return Buffer.concat([...localParts, directory, endRecord])
}
