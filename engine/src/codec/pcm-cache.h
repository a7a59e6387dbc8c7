// Gives random access to any audio file. A plain WAV is read in place; anything else is decoded once into
// a float WAV in the cache directory.
#pragma once

#include <memory>
#include <string>

#include "codec/pcm-reader.h"
#include "codec/system-codec.h"
#include "support/job.h"
#include "support/key-lock.h"
#include "support/parallel.h"

namespace truetake {

class PcmCache {
 public:
  // Removes the partial files that a killed process left anywhere under cacheDirectory.
  PcmCache(const std::string& cacheDirectory, SystemCodec& systemCodec,
           int threadCount = getDefaultThreadCount());

  // Returns a mono or stereo reader at the file's own sample rate. Safe on several threads at once.
  // The reader stays valid if its cache file is removed.
  std::shared_ptr<const PcmReader> openReader(const std::string& path, const Job& job);

 private:
  File decodeIntoCache(const std::string& sourcePath, const std::string& cachePath, const Job& job) const;

  std::string pcmDirectory_;
  SystemCodec& systemCodec_;
  int threadCount_;
  KeyLock::Table cachePathLocks_;
};

}  // namespace truetake
