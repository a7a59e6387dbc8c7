#include "codec/pcm-cache.h"

#include <filesystem>

#include "codec/audio-file.h"
#include "codec/decode-blocks.h"
#include "codec/downmix.h"
#include "codec/wav-writer.h"
#include "support/cache-files.h"
#include "support/engine-error.h"
#include "support/pending-output.h"

namespace truetake {
namespace {

namespace fs = std::filesystem;

// Holds the longest beat (346 MB), or about seven of three minutes.
constexpr uintmax_t kMaxCacheByteCount = 500'000'000;

void removePartialFiles(const std::string& directory) {
  // The operating system may remove files meanwhile, so errors are ignored.
  std::error_code error;
  for (fs::recursive_directory_iterator entry(directory, error), end; entry != end; entry.increment(error)) {
    if (entry->path().extension() == ".partial") fs::remove(entry->path(), error);
  }
}

// Ignores only the failure that an emptied cache directory causes.
void runIgnoringMissingFile(const std::function<void()>& operation) {
  try {
    operation();
  } catch (const std::exception&) {
    if (convertCurrentException().getCode() != ErrorCode::FileNotFound) throw;
  }
}

// Returns nullptr if the file is missing, or incomplete as it can be after a power loss.
std::shared_ptr<const PcmReader> openCachedFile(const std::string& cachePath) {
  std::shared_ptr<const PcmReader> reader;
  runIgnoringMissingFile([&] {
    File file(cachePath, File::Mode::Read);
    const std::optional<WavLayout> layout = readWavLayout(file);
    if (layout && layout->isComplete && layout->frameCount > 0)
      reader = std::make_shared<PcmReader>(std::move(file));
  });
  return reader;
}

}  // namespace

PcmCache::PcmCache(const std::string& cacheDirectory, SystemCodec& systemCodec, int threadCount)
    : pcmDirectory_(cacheDirectory + "/pcm"), systemCodec_(systemCodec), threadCount_(threadCount) {
  removePartialFiles(cacheDirectory);
}

std::shared_ptr<const PcmReader> PcmCache::openReader(const std::string& path, const Job& job) {
  File source(path, File::Mode::Read);
  if (readWavLayout(source)) return std::make_shared<PcmReader>(std::move(source));

  const std::string cachePath = joinText(pcmDirectory_, '/', createCacheKey(path), ".wav");
  const KeyLock lock(cachePathLocks_, cachePath, job);
  touchCacheFile(cachePath);
  if (auto reader = openCachedFile(cachePath)) return reader;
  return std::make_shared<PcmReader>(decodeIntoCache(path, cachePath, job));
}

File PcmCache::decodeIntoCache(const std::string& sourcePath, const std::string& cachePath,
                               const Job& job) const {
  const auto decoder = downmixSurround(openAudioFile(sourcePath, systemCodec_, threadCount_).decoder);
  const PendingOutput output(cachePath);
  WavWriter writer(output.getTemporaryPath(), decoder->getFormat(), SampleFormat::Float32);
  decodeBlocks(*decoder, job, std::bind_front(&WavWriter::appendFrames, &writer));
  writer.finishFile();
  runIgnoringMissingFile([&] { output.commitFile(); });
  evictCacheFiles(pcmDirectory_, kMaxCacheByteCount);
  // The open file is readable even if the cache directory was emptied during decoding.
  return writer.releaseFile();
}

}  // namespace truetake
