// Keeps the analysis of each take on disk, so that a retune only synthesises.
#pragma once

#include <string>
#include <vector>

#include "codec/pcm-reader.h"
#include "support/key-lock.h"
#include "tuning/voiced-segment.h"

namespace truetake {

class AnalysisCache {
 public:
  AnalysisCache(const std::string& cacheDirectory, int threadCount);

  // Analyses `take`, the audio of rawPath, unless an intact entry exists for this version of the file.
  // Safe on several threads at once: a second call for one take waits for the first.
  std::vector<VoicedSegment> getSegments(const std::string& takeId, const std::string& rawPath,
                                         const PcmReader& take, const Job& job);

 private:
  std::string directory_;
  int threadCount_;
  KeyLock::Table entryLocks_;
};

}  // namespace truetake
