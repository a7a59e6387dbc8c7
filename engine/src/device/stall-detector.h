// Notices that a stream's callbacks have stopped, which a phone does not always report.
#pragma once

#include <algorithm>
#include <cstdint>

namespace truetake {

class StallDetector {
 public:
  void observeProgress(int64_t deviceFrameCount, double nowMs) {
    const bool hasProgressed = deviceFrameCount != lastFrameCount_;
    idleMs_ = hasProgressed ? 0 : idleMs_ + std::min(nowMs - lastTimeMs_, kMaxStepMs);
    lastFrameCount_ = deviceFrameCount;
    lastTimeMs_ = nowMs;
  }

  bool isStalled() const { return idleMs_ >= kTimeoutMs; }

 private:
  // Generous, because a Bluetooth output can pause for more than a second while its link starts.
  static constexpr double kTimeoutMs = 3000;
  // If the observer did not run for longer than this, the audio thread may not have been able to either.
  static constexpr double kMaxStepMs = 100;

  int64_t lastFrameCount_ = -1;
  double lastTimeMs_ = 0;
  double idleMs_ = 0;
};

}  // namespace truetake
