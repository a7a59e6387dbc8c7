#include "archive/crc32.h"

#include <array>

namespace truetake {
namespace {

constexpr uint32_t kReflectedPolynomial = 0xEDB88320;
constexpr size_t kSliceByteCount = 16;

// Entry [n][byte] is the remainder of that byte followed by n zero bytes.
constexpr auto kRemainders = [] {
  std::array<std::array<uint32_t, 256>, kSliceByteCount> tables = {};
  for (uint32_t byte = 0; byte < 256; ++byte) {
    uint32_t remainder = byte;
    for (auto& table : tables) {
      for (int bit = 0; bit < 8; ++bit)
        remainder = remainder >> 1 ^ (remainder & 1 ? kReflectedPolynomial : 0);
      table[byte] = remainder;
    }
  }
  return tables;
}();

uint32_t appendSlice(uint32_t remainder, const uint8_t* bytes) {
  // The bytes that do not meet the previous remainder come first, so that slices overlap in the CPU.
  uint32_t result = 0;
  for (size_t index = sizeof remainder; index < kSliceByteCount; ++index) {
    result ^= kRemainders[kSliceByteCount - 1 - index][bytes[index]];
  }
  for (size_t index = 0; index < sizeof remainder; ++index) {
    result ^= kRemainders[kSliceByteCount - 1 - index][(bytes[index] ^ remainder >> 8 * index) & 0xFF];
  }
  return result;
}

}  // namespace

uint32_t updateCrc32(uint32_t checksum, const uint8_t* bytes, size_t byteCount) {
  uint32_t remainder = ~checksum;
  size_t offset = 0;
  for (; offset + kSliceByteCount <= byteCount; offset += kSliceByteCount) {
    remainder = appendSlice(remainder, bytes + offset);
  }
  for (; offset < byteCount; ++offset) {
    remainder = remainder >> 8 ^ kRemainders[0][(remainder ^ bytes[offset]) & 0xFF];
  }
  return ~remainder;
}

}  // namespace truetake
