#include "codec/mp3/mp3-gapless.h"

#include <algorithm>
#include <sstream>
#include <string_view>

#include "codec/id3-tag.h"

namespace truetake {
namespace {

constexpr size_t kVbriOffset = 36;

// A Xing tag is an id, flags, and one optional field for each flag: packet count, byte count, seek
// table and quality.
constexpr size_t kXingFlagsOffset = 4;
constexpr size_t kXingFieldsOffset = 8;
constexpr size_t kXingFieldByteCounts[] = {4, 4, 100, 4};
constexpr uint32_t kHasPacketCountFlag = 1;
// From the encoder's name to the delay and padding, of 12 bits each.
constexpr size_t kLameDelayOffset = 21;

constexpr std::string_view kItunesCommentName = "iTunSMPB";
// Cover art can precede the comment.
constexpr int64_t kMaxTagByteCount = 8 * 1024 * 1024;

bool hasText(const Mp3Packet& packet, size_t offset, std::string_view text) {
  return offset + text.size() <= packet.bytes.size() &&
         std::equal(text.begin(), text.end(), &packet.bytes[offset]);
}

// Bytes past the end of the packet are read as 0.
uint32_t readBigEndian(const Mp3Packet& packet, size_t offset, size_t byteCount) {
  uint32_t value = 0;
  for (size_t index = offset; index < offset + byteCount; ++index) {
    value = value << 8 | (index < packet.bytes.size() ? packet.bytes[index] : 0);
  }
  return value;
}

std::optional<size_t> findXingOffset(const Mp3Packet& packet) {
  const auto offset = static_cast<size_t>(kMp3HeaderByteCount + packet.header.sideInfoByteCount);
  if (!hasText(packet, offset, "Xing") && !hasText(packet, offset, "Info")) return std::nullopt;
  return offset;
}

}  // namespace

bool isMetadataPacket(const Mp3Packet& packet) {
  return findXingOffset(packet) || hasText(packet, kVbriOffset, "VBRI");
}

std::optional<GaplessInfo> readLameTag(const Mp3Packet& packet) {
  const std::optional<size_t> xingOffset = findXingOffset(packet);
  if (!xingOffset) return std::nullopt;

  const uint32_t flags = readBigEndian(packet, *xingOffset + kXingFlagsOffset, 4);
  const size_t fieldsOffset = *xingOffset + kXingFieldsOffset;
  size_t lameOffset = fieldsOffset;
  for (size_t index = 0; index < std::size(kXingFieldByteCounts); ++index) {
    if (flags >> index & 1) lameOffset += kXingFieldByteCounts[index];
  }
  if (!hasText(packet, lameOffset, "LAME") && !hasText(packet, lameOffset, "Lav")) return std::nullopt;

  const int64_t packetCount = flags & kHasPacketCountFlag ? readBigEndian(packet, fieldsOffset, 4) : 0;
  const uint32_t delayAndPadding = readBigEndian(packet, lameOffset + kLameDelayOffset, 3);
  return GaplessInfo{.delayFrameCount = delayAndPadding >> 12,
                     .paddingFrameCount = delayAndPadding & 0xFFF,
                     .encodedFrameCount = packetCount * packet.header.frameCount};
}

std::optional<GaplessInfo> readItunesComment(const File& file) {
  std::string tag(static_cast<size_t>(std::min(skipId3Tags(file, 0), kMaxTagByteCount)), '\0');
  file.readBytes(0, tag.data(), tag.size());
  // Keeping only printable ASCII makes the comment read alike in every ID3 version and text encoding.
  std::erase_if(tag, [](char character) { return character < ' ' || character > '~'; });
  const size_t nameOffset = tag.find(kItunesCommentName);
  if (nameOffset == std::string::npos) return std::nullopt;

  std::istringstream fields(tag.substr(nameOffset + kItunesCommentName.size()));
  uint32_t reserved, delayFrameCount, paddingFrameCount, audioFrameCount;
  fields >> std::hex >> reserved >> delayFrameCount >> paddingFrameCount >> audioFrameCount;
  if (!fields) return std::nullopt;
  return GaplessInfo{.delayFrameCount = delayFrameCount,
                     .paddingFrameCount = paddingFrameCount,
                     .encodedFrameCount = int64_t{delayFrameCount} + audioFrameCount + paddingFrameCount};
}

}  // namespace truetake
