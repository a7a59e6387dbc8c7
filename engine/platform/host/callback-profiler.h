// Measures the engine's callbacks on one virtual stream.
#pragma once

#include <functional>
#include <map>
#include <mutex>

#include "call-counters.h"
#include "support/value.h"

namespace truetake {

class CallbackProfiler {
 public:
  // The stream's thread. isDropout says that the engine is not ready for this callback.
  void profileCallback(const std::function<void()>& runCallback, bool isDropout);
  // Any thread. docs/virtual-device.md describes the result.
  Value describeStatistics() const;

 private:
  int64_t findPercentileUs(double percentile) const;

  mutable std::mutex mutex_;
  std::map<int64_t, int64_t> countsByDurationUs_;
  int64_t callbackCount_ = 0;
  int64_t dropoutCount_ = 0;
  CallCounts callbackCalls_;
  CallCounts threadCalls_;
};

}  // namespace truetake
