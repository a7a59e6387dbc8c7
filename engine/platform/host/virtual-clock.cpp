#include "virtual-clock.h"

#include <algorithm>
#include <chrono>
#include <cmath>
#include <thread>

#include "device/audio-device.h"

namespace truetake {
namespace {

constexpr std::chrono::milliseconds kPollInterval(1);
// How far one stream may run ahead of the other: above the longest callback, and below the stall timeout.
constexpr double kMaxLeadMs = 1500;

}  // namespace

int64_t getUptimeNs() {
  return std::chrono::nanoseconds(std::chrono::steady_clock::now().time_since_epoch()).count();
}

VirtualClock::VirtualClock(double speed, double limitMs)
    : speed_(speed), limitMs_(limitMs), streamTimesMs_{INFINITY, INFINITY} {}

double VirtualClock::getTimeMs() const {
  return std::min(streamTimesMs_[0].load(), streamTimesMs_[1].load());
}

int64_t VirtualClock::convertToUptimeNs(double timeMs) const {
  return startUptimeNs_ + std::llround(timeMs * kNsPerMs);
}

void VirtualClock::setStreamTimeMs(StreamDirection direction, double timeMs) {
  streamTimesMs_[static_cast<size_t>(direction)] = timeMs;
}

bool VirtualClock::waitForTime(double timeMs) const {
  return waitUntil([this, timeMs] {
    const double scaledElapsedMs = speed_ * static_cast<double>(getUptimeNs() - startUptimeNs_) / kNsPerMs;
    return timeMs <= scaledElapsedMs && timeMs <= getTimeMs() + kMaxLeadMs && timeMs < limitMs_;
  });
}

bool VirtualClock::waitUntil(const std::function<bool()>& isSatisfied) const {
  while (!isStopped_) {
    if (isSatisfied()) return true;
    std::this_thread::sleep_for(kPollInterval);
  }
  return false;
}

}  // namespace truetake
