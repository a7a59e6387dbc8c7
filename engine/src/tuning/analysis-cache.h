// Keeps the analysis of each take on disk, so that a retune only synthesises.
#pragma once

#include <functional>
#include <mutex>
#include <string>
#include <vector>

#include "tuning/voiced-segment.h"

namespace truetake {

class AnalysisCache {
 public:
  explicit AnalysisCache(const std::string& cacheDirectory);

  // Returns the cached segments, or stores and returns those of analyzeTake() if the entry is missing,
  // damaged or older than the raw file. Safe on several threads at once.
  std::vector<VoicedSegment> getSegments(const std::string& takeId, const std::string& rawPath,
                                         const std::function<std::vector<VoicedSegment>()>& analyzeTake);

 private:
  std::string directory_;
  // One analysis already uses every core. A second call for the same take waits, then finds the entry.
  std::mutex analysisMutex_;
};

}  // namespace truetake
