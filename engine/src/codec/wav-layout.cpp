#include "codec/wav-layout.h"

#include <algorithm>
#include <bit>
#include <cstddef>
#include <cstring>

namespace truetake {
namespace {

static_assert(std::endian::native == std::endian::little, "the chunk structs mirror little-endian bytes");

constexpr uint16_t kPcmTag = 1;
constexpr uint16_t kFloatTag = 3;
constexpr uint16_t kExtensibleTag = 0xFFFE;
// In an extensible format chunk, the sub-format GUID starts here with the real tag.
constexpr int64_t kSubFormatOffset = 24;
constexpr uint32_t kMaxSampleRate = 768000;
// Real files have about ten chunks; a zero-filled one would otherwise be read 8 bytes at a time.
constexpr int kMaxChunkCount = 1000;

struct ChunkHeader {
  char id[4];
  uint32_t byteCount;
};
constexpr int64_t kChunkHeaderByteCount = sizeof(ChunkHeader);

struct FormatChunk {
  uint16_t tag;
  uint16_t channelCount;
  uint32_t sampleRate;
  uint32_t bytesPerSecond;
  uint16_t bytesPerFrame;
  uint16_t bitsPerSample;
};

struct CanonicalHeader {
  ChunkHeader riffHeader;
  char waveId[4];
  ChunkHeader formatHeader;
  FormatChunk format;
  ChunkHeader dataHeader;
};
static_assert(sizeof(CanonicalHeader) == kWavHeaderByteCount);

bool hasId(const char* id, const char* expectedId) {
  return std::memcmp(id, expectedId, 4) == 0;
}

std::optional<WavLayout> readFormatChunk(const File& file, int64_t offset) {
  FormatChunk chunk = {};
  file.readBytes(offset, &chunk, sizeof chunk);
  if (chunk.tag == kExtensibleTag) file.readBytes(offset + kSubFormatOffset, &chunk.tag, sizeof chunk.tag);
  if (chunk.channelCount < 1 || chunk.channelCount > 2) return std::nullopt;
  if (chunk.sampleRate < 1 || chunk.sampleRate > kMaxSampleRate) return std::nullopt;

  WavLayout layout = {.format = {static_cast<int>(chunk.sampleRate), chunk.channelCount}};
  if (chunk.tag == kPcmTag && chunk.bitsPerSample == 16) {
    layout.sampleFormat = SampleFormat::Int16;
  } else if (chunk.tag == kPcmTag && chunk.bitsPerSample == 24) {
    layout.sampleFormat = SampleFormat::Int24;
  } else if (chunk.tag == kFloatTag && chunk.bitsPerSample == 32) {
    layout.sampleFormat = SampleFormat::Float32;
  } else {
    return std::nullopt;
  }
  if (chunk.bytesPerFrame != layout.getBytesPerFrame()) return std::nullopt;
  return layout;
}

bool isChunkAt(const File& file, int64_t offset) {
  ChunkHeader header = {};
  file.readBytes(offset, &header, sizeof header);
  const auto isPrintable = [](char character) { return character >= ' ' && character <= '~'; };
  const int64_t endOffset = offset + kChunkHeaderByteCount + header.byteCount;
  return std::all_of(std::begin(header.id), std::end(header.id), isPrintable) &&
         endOffset <= file.getByteCount();
}

// A data size of 0 usually means that the writer never filled it in. It is true only if the RIFF size was
// filled in and no samples follow.
bool isDataEmpty(const File& file, int64_t riffByteCount, int64_t dataOffset) {
  const int64_t fileByteCount = file.getByteCount();
  return kChunkHeaderByteCount + riffByteCount == fileByteCount &&
         (dataOffset == fileByteCount || isChunkAt(file, dataOffset));
}

}  // namespace

std::optional<WavLayout> readWavLayout(const File& file) {
  CanonicalHeader fileHeader = {};
  file.readBytes(0, &fileHeader, sizeof fileHeader);
  if (!hasId(fileHeader.riffHeader.id, "RIFF") || !hasId(fileHeader.waveId, "WAVE")) return std::nullopt;

  std::optional<WavLayout> layout;
  int64_t offset = offsetof(CanonicalHeader, formatHeader);
  for (int chunkIndex = 0; chunkIndex < kMaxChunkCount; ++chunkIndex) {
    ChunkHeader header;
    if (file.readBytes(offset, &header, sizeof header) < sizeof header) break;
    offset += kChunkHeaderByteCount;
    const int64_t declaredByteCount = header.byteCount;
    if (hasId(header.id, "fmt ")) layout = readFormatChunk(file, offset);
    if (hasId(header.id, "data") && layout) {
      const int64_t presentByteCount = file.getByteCount() - offset;
      layout->isComplete = declaredByteCount > 0 ? declaredByteCount <= presentByteCount
                                                 : isDataEmpty(file, fileHeader.riffHeader.byteCount, offset);
      layout->dataOffset = offset;
      layout->frameCount =
          (layout->isComplete ? declaredByteCount : presentByteCount) / layout->getBytesPerFrame();
      return layout;
    }
    offset += declaredByteCount;
    // A chunk of odd size is followed by a pad byte, which some writers omit.
    if (declaredByteCount % 2 == 1 && !isChunkAt(file, offset)) ++offset;
  }
  return std::nullopt;
}

void writeWavHeader(const File& file, const WavLayout& layout) {
  const auto bytesPerFrame = static_cast<uint16_t>(layout.getBytesPerFrame());
  const auto dataByteCount = static_cast<uint32_t>(layout.frameCount * bytesPerFrame);
  const auto sampleRate = static_cast<uint32_t>(layout.format.sampleRate);
  const CanonicalHeader header = {
      .riffHeader = {{'R', 'I', 'F', 'F'},
                     static_cast<uint32_t>(sizeof header - sizeof(ChunkHeader) + dataByteCount)},
      .waveId = {'W', 'A', 'V', 'E'},
      .formatHeader = {{'f', 'm', 't', ' '}, sizeof(FormatChunk)},
      .format = {.tag = layout.sampleFormat == SampleFormat::Float32 ? kFloatTag : kPcmTag,
                 .channelCount = static_cast<uint16_t>(layout.format.channelCount),
                 .sampleRate = sampleRate,
                 .bytesPerSecond = sampleRate * bytesPerFrame,
                 .bytesPerFrame = bytesPerFrame,
                 .bitsPerSample = static_cast<uint16_t>(8 * getBytesPerSample(layout.sampleFormat))},
      .dataHeader = {{'d', 'a', 't', 'a'}, dataByteCount}};
  file.writeBytes(0, &header, sizeof header);
}

}  // namespace truetake
