#include "tuning/analysis-cache.h"

#include <optional>
#include <string_view>

#include "support/cache-files.h"
#include "support/file.h"
#include "support/pending-output.h"

namespace truetake {
namespace {

// Part of each file's name. Increase it with any change to the analysis or to the layout below.
constexpr char kFileSuffix[] = ".v1";
// About five hours of singing.
constexpr uintmax_t kMaxCacheByteCount = 64 << 20;

// A file is four arrays. Each has this header, so that any damage is noticed.
struct ArrayHeader {
  uint64_t elementCount;
  uint64_t checksum;
};

template <typename Element>
uint64_t computeChecksum(const std::vector<Element>& elements) {
  const std::string_view bytes(reinterpret_cast<const char*>(elements.data()),
                               elements.size() * sizeof(Element));
  return ~static_cast<uint64_t>(std::hash<std::string_view>()(bytes));
}

template <typename Element>
void writeArray(const File& file, int64_t& offset, const std::vector<Element>& elements) {
  const ArrayHeader header = {elements.size(), computeChecksum(elements)};
  file.writeBytes(offset, &header, sizeof header);
  offset += sizeof header;
  file.writeBytes(offset, elements.data(), elements.size() * sizeof(Element));
  offset += elements.size() * sizeof(Element);
}

// Returns false if the array is damaged.
template <typename Element>
bool readArray(const File& file, int64_t& offset, std::vector<Element>& elements) {
  ArrayHeader header = {};
  offset += file.readBytes(offset, &header, sizeof header);
  if (header.elementCount > static_cast<uint64_t>(file.getByteCount()) / sizeof(Element)) return false;
  elements.resize(static_cast<size_t>(header.elementCount));
  offset += file.readBytes(offset, elements.data(), elements.size() * sizeof(Element));
  return header.checksum == computeChecksum(elements);
}

void writeSegments(const std::string& path, const std::vector<VoicedSegment>& segments) {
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

std::optional<std::vector<VoicedSegment>> readSegments(const std::string& path) {
  if (!touchCacheFile(path)) return std::nullopt;
  const File file(path, File::Mode::Read);
  int64_t offset = 0;
  std::vector<size_t> firstFrames;
  if (!readArray(file, offset, firstFrames)) return std::nullopt;

  std::vector<VoicedSegment> segments;
  for (const size_t firstFrame : firstFrames) {
    VoicedSegment& segment = segments.emplace_back();
    segment.firstFrame = firstFrame;
    if (!readArray(file, offset, segment.frameCents) || !readArray(file, offset, segment.marks))
      return std::nullopt;
  }
  return segments;
}

}  // namespace

AnalysisCache::AnalysisCache(const std::string& cacheDirectory) : directory_(cacheDirectory + "/pitch") {}

std::vector<VoicedSegment> AnalysisCache::getSegments(
    const std::string& takeId, const std::string& rawPath,
    const std::function<std::vector<VoicedSegment>()>& analyzeTake) {
  const std::string path = directory_ + '/' + createCacheKey(rawPath, takeId) + kFileSuffix;
  const std::lock_guard lock(analysisMutex_);
  if (std::optional<std::vector<VoicedSegment>> segments = readSegments(path)) return std::move(*segments);

  std::vector<VoicedSegment> segments = analyzeTake();
  writeSegments(path, segments);
  evictCacheFiles(directory_, kMaxCacheByteCount);
  return segments;
}

}  // namespace truetake
