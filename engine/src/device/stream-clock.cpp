#include "device/stream-clock.h"

#include <cmath>
#include <vector>

#include "dsp/median.h"
#include "dsp/units.h"

namespace truetake {
namespace {

// The estimate follows a step after half of this. A clock that is 100 ppm off drifts 0.1 ms within it.
constexpr double kWindowMs = 1000;
// A take is not written until it is aligned, so this stays well below the 500 ms that a crash may lose.
constexpr double kSettlingMs = 200;
// Android can take several hundred milliseconds to report its first timestamp.
constexpr double kTimestampTimeoutMs = 1000;
// A median for every callback would cost more than the rest of recording together.
constexpr double kEstimateIntervalMs = 40;

}  // namespace

void StreamClock::addRecord(const CallbackRecord& record) {
  endFrame_ = record.getEndFrame();
  if (record.timeNs == StreamCallback::kUnknownTimeNs) return;

  while (!observations_.empty() && getElapsedMs(observations_.front().frame) > kWindowMs) {
    observations_.pop_front();
  }
  observations_.push_back({record.startFrame, computeOriginMs(record)});
  if (!originMs_ || getElapsedMs(estimateFrame_) >= kEstimateIntervalMs) updateEstimate();
}

bool StreamClock::isSettled() const {
  if (getElapsedMs(0) >= kTimestampTimeoutMs) return true;
  return !observations_.empty() && getElapsedMs(observations_.front().frame) >= kSettlingMs;
}

double StreamClock::measureLatenessMs(const CallbackRecord& record) const {
  if (!originMs_ || record.timeNs == StreamCallback::kUnknownTimeNs) return 0;
  return computeOriginMs(record) - *originMs_;
}

double StreamClock::computeOriginMs(const CallbackRecord& record) const {
  return static_cast<double>(record.timeNs) / kNsPerMs - convertFramesToMs(record.startFrame, sampleRate_);
}

double StreamClock::getElapsedMs(int64_t sinceFrame) const {
  return convertFramesToMs(endFrame_ - sinceFrame, sampleRate_);
}

void StreamClock::updateEstimate() {
  std::vector<double> valuesMs;
  for (const Observation& observation : observations_) valuesMs.push_back(observation.originMs);
  originMs_ = computeMedian(valuesMs);
  for (double& valueMs : valuesMs) valueMs = std::abs(valueMs - *originMs_);
  jitterMs_ = computeMedian(valuesMs);
  estimateFrame_ = endFrame_;
}

}  // namespace truetake
