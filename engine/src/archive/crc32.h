// The CRC-32 of zip files, computed 16 bytes at a time. miniz's own takes one byte at a time and would
// limit the speed of a backup.
#pragma once

#include <cstddef>
#include <cstdint>

namespace truetake {

// Returns the checksum of the data that gave `checksum`, followed by `bytes`. That of no data is 0.
uint32_t updateCrc32(uint32_t checksum, const uint8_t* bytes, size_t byteCount);

}  // namespace truetake
