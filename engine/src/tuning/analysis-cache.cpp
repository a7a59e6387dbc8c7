#include "tuning/analysis-cache.h"

#include <algorithm>
#include <string_view>

#include "support/cache-files.h"
#include "support/engine-error.h"
#include "support/pending-output.h"
#include "tuning/take-analysis.h"

namespace truetake {
namespace {

// Increase the number with any change to the analysis or to the layout of an entry.
constexpr char kEntrySuffix[] = ".v1";
// About five hours of singing.
constexpr uintmax_t kMaxCacheByteCount = 64'000'000;

// An entry is a sequence of arrays: every segment's firstFrame, then each one's frameCents and marks.
struct ArrayHeader {
  uint64_t elementCount;
  uint64_t checksum;
};

// Never 0, so that a missing or zeroed header does not pass for an empty array.
template <typename Element>
uint64_t computeChecksum(const std::vector<Element>& elements) {
  const std::string_view bytes(reinterpret_cast<const char*>(elements.data()),
                               elements.size() * sizeof(Element));
  return std::hash<std::string_view>()(bytes) | 1;
}

template <typename Element>
void writeArray(const File& file, int64_t& offset, const std::vector<Element>& elements) {
  const ArrayHeader header = {elements.size(), computeChecksum(elements)};
  file.writeBytes(offset, &header, sizeof header);
  offset += sizeof header;
  file.writeBytes(offset, elements.data(), elements.size() * sizeof(Element));
  offset += elements.size() * sizeof(Element);
}

template <typename Element>
std::vector<Element> readArray(const File& file, int64_t& offset) {
  ArrayHeader header = {};
  offset += file.readBytes(offset, &header, sizeof header);
  const uint64_t maxElementCount = static_cast<uint64_t>(file.getByteCount() - offset) / sizeof(Element);
  std::vector<Element> elements(static_cast<size_t>(std::min(header.elementCount, maxElementCount)));
  offset += file.readBytes(offset, elements.data(), elements.size() * sizeof(Element));
  if (header.checksum != computeChecksum(elements)) {
    throw EngineError(ErrorCode::DecodeFailed, file.getPath(), " has a wrong checksum before offset ",
                      offset);
  }
  return elements;
}

void writeEntry(const std::string& path, const std::vector<VoicedSegment>& segments) {
  std::vector<size_t> firstFrames;
  for (const VoicedSegment& segment : segments) firstFrames.push_back(segment.firstFrame);

  const PendingOutput output(path);
  const File file(output.getTemporaryPath(), File::Mode::Create);
  int64_t offset = 0;
  writeArray(file, offset, firstFrames);
  for (const VoicedSegment& segment : segments) {
    writeArray(file, offset, segment.frameCents);
    writeArray(file, offset, segment.marks);
  }
  output.commitFile();
}

std::vector<VoicedSegment> readEntry(const std::string& path) {
  const File file(path, File::Mode::Read);
  int64_t offset = 0;
  std::vector<VoicedSegment> segments;
  for (const size_t firstFrame : readArray<size_t>(file, offset)) {
    VoicedSegment& segment = segments.emplace_back();
    segment.firstFrame = firstFrame;
    segment.frameCents = readArray<float>(file, offset);
    segment.marks = readArray<PitchMark>(file, offset);
  }
  return segments;
}

}  // namespace

AnalysisCache::AnalysisCache(const std::string& cacheDirectory, int threadCount)
    : directory_(cacheDirectory + "/pitch"), threadCount_(threadCount) {}

std::vector<VoicedSegment> AnalysisCache::getSegments(const std::string& takeId, const std::string& rawPath,
                                                      const PcmReader& take, const Job& job) {
  const std::string path = joinText(directory_, '/', createCacheKey(rawPath, takeId), kEntrySuffix);
  const KeyLock lock(entryLocks_, path, job);
  try {
    if (touchCacheFile(path)) return readEntry(path);
  } catch (const EngineError&) {
    // The entry is damaged, and is replaced below.
  }

  std::vector<VoicedSegment> segments = analyzePitch(take, threadCount_, job);
  try {
    writeEntry(path, segments);
    evictCacheFiles(directory_, kMaxCacheByteCount);
  } catch (const std::runtime_error&) {
    // The operating system may empty the directory at any time. The next call then analyses again.
  }
  return segments;
}

}  // namespace truetake
