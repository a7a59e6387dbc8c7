#include "codec/mp3/mp3-packet-reader.h"

#include <algorithm>

#include "codec/id3-tag.h"

namespace truetake {
namespace {

constexpr size_t kBufferByteCount = 32 * 1024;
// Random data holds a valid header about every 8 kB, so only a run of adjacent packets counts as audio.
// A short run is enough where audio is expected: at the start of the file and directly after a tag.
constexpr int kExpectedRunPacketCount = 2;
constexpr int kSearchedRunPacketCount = 5;
// Passes cover art in a tag of misstated size, yet refuses a large file of another kind quickly.
constexpr int64_t kMaxSearchByteCount = 16 * 1024 * 1024;

}  // namespace

std::optional<Mp3Packet> Mp3PacketReader::readPacket() {
  std::optional<Mp3Header> header = peekHeader(offset_);
  const bool continuesRun = header && previousHeader_ && header->isSameStream(*previousHeader_);
  if (!continuesRun) header = seekNextRun();
  const uint8_t* bytes = header ? peekBytes(offset_, header->byteCount) : nullptr;
  if (!bytes) return std::nullopt;

  offset_ += header->byteCount;
  previousHeader_ = header;
  return Mp3Packet{*header, {bytes, bytes + header->byteCount}};
}

std::optional<Mp3Header> Mp3PacketReader::seekNextRun() {
  const int64_t startOffset = skipId3Tags(file_, offset_);
  const int64_t endOffset = std::min(startOffset + kMaxSearchByteCount, file_.getByteCount());
  for (int64_t offset = startOffset; offset < endOffset; ++offset) {
    if (isRunAt(offset, offset == startOffset ? kExpectedRunPacketCount : kSearchedRunPacketCount)) {
      offset_ = offset;
      return peekHeader(offset);
    }
  }
  return std::nullopt;
}

bool Mp3PacketReader::isRunAt(int64_t offset, int packetCount) {
  const std::optional<Mp3Header> firstHeader = peekHeader(offset);
  if (!firstHeader) return false;
  for (int index = 0; index < packetCount; ++index) {
    const std::optional<Mp3Header> header = peekHeader(offset);
    if (!header || !header->isSameStream(*firstHeader)) return false;
    offset += header->byteCount;
  }
  return true;
}

std::optional<Mp3Header> Mp3PacketReader::peekHeader(int64_t offset) {
  const uint8_t* bytes = peekBytes(offset, kMp3HeaderByteCount);
  return bytes ? parseMp3Header(bytes) : std::nullopt;
}

const uint8_t* Mp3PacketReader::peekBytes(int64_t offset, int byteCount) {
  if (offset < bufferOffset_ || offset + byteCount > bufferOffset_ + std::ssize(buffer_)) {
    bufferOffset_ = offset;
    buffer_.resize(kBufferByteCount);
    buffer_.resize(file_.readBytes(offset, buffer_.data(), buffer_.size()));
    if (std::ssize(buffer_) < byteCount) return nullptr;
  }
  return buffer_.data() + (offset - bufferOffset_);
}

}  // namespace truetake
