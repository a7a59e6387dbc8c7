// Gives random access to any audio file.
#pragma once

#include <memory>
#include <string>

#include "codec/pcm-reader.h"
#include "codec/system-codec.h"
#include "support/job.h"

namespace truetake {

class PcmCache {
 public:
  PcmCache(const std::string& cacheDirectory, SystemCodec& systemCodec);

  // Returns a mono or stereo reader at the file's own sample rate. Safe on several threads at once.
  std::shared_ptr<const PcmReader> openReader(const std::string& path, const Job& job);
};

}  // namespace truetake
