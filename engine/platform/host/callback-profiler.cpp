#include "callback-profiler.h"

#include <chrono>

namespace truetake {
namespace {

// The profiler itself allocates and locks, so a thread total of 0 means that the counter does not work.
Value describeCallCount(int64_t callbackCount, int64_t threadCount) {
  return threadCount > 0 ? Value(callbackCount) : Value();
}

}  // namespace

void CallbackProfiler::profileCallback(const std::function<void()>& runCallback, bool isDropout) {
  const CallCounts callsBefore = getThreadCallCounts();
  const auto startTime = std::chrono::steady_clock::now();
  runCallback();
  const auto duration = std::chrono::steady_clock::now() - startTime;
  const CallCounts callsAfter = getThreadCallCounts();

  const std::lock_guard lock(mutex_);
  ++countsByDurationUs_[std::chrono::ceil<std::chrono::microseconds>(duration).count()];
  ++callbackCount_;
  if (isDropout) ++dropoutCount_;
  callbackCalls_.allocationCount += callsAfter.allocationCount - callsBefore.allocationCount;
  callbackCalls_.lockCount += callsAfter.lockCount - callsBefore.lockCount;
  threadCalls_ = getThreadCallCounts();
}

Value CallbackProfiler::describeStatistics() const {
  const std::lock_guard lock(mutex_);
  return Value::Object{
      {"callbackCount", callbackCount_},
      {"dropoutCount", dropoutCount_},
      {"allocationCount", describeCallCount(callbackCalls_.allocationCount, threadCalls_.allocationCount)},
      {"lockCount", describeCallCount(callbackCalls_.lockCount, threadCalls_.lockCount)},
      {"medianUs", findPercentileUs(50)},
      {"percentile99Us", findPercentileUs(99)},
      {"percentile999Us", findPercentileUs(99.9)},
      {"maxUs", findPercentileUs(100)}};
}

int64_t CallbackProfiler::findPercentileUs(double percentile) const {
  const double rank = percentile / 100 * static_cast<double>(callbackCount_);
  int64_t cumulativeCount = 0;
  for (const auto& [durationUs, count] : countsByDurationUs_) {
    cumulativeCount += count;
    if (static_cast<double>(cumulativeCount) >= rank) return durationUs;
  }
  return 0;
}

}  // namespace truetake
