#include "codec/id3-tag.h"

#include <cstring>

namespace truetake {
namespace {

constexpr uint8_t kHasFooterFlag = 0x10;

struct TagHeader {
  char id[3];
  uint8_t version[2];
  uint8_t flags;
  // Seven bits in each byte, most significant first.
  uint8_t bodyByteCount[4];
};

}  // namespace

int64_t skipId3Tags(const File& file, int64_t offset) {
  TagHeader header;
  while (file.readBytes(offset, &header, sizeof header) == sizeof header &&
         std::memcmp(header.id, "ID3", 3) == 0) {
    int64_t bodyByteCount = 0;
    for (const uint8_t byte : header.bodyByteCount) bodyByteCount = bodyByteCount << 7 | (byte & 0x7F);
    offset += sizeof header + bodyByteCount;
    if (header.flags & kHasFooterFlag) offset += sizeof header;
  }
  return offset;
}

}  // namespace truetake
