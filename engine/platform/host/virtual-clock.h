// The time of the virtual streams, in milliseconds since they started. It advances only as they do, so an
// overloaded machine slows it down and never looks like a stalled device. Safe on any thread.
#pragma once

#include <array>
#include <atomic>
#include <cstdint>
#include <functional>

namespace truetake {

enum class StreamDirection { Output, Input };

// CLOCK_MONOTONIC, which Node's process.hrtime also reads.
int64_t getUptimeNs();

class VirtualClock {
 public:
  VirtualClock(double speed, double limitMs);

  // The time of the stream that is further behind.
  double getTimeMs() const;
  int64_t convertToUptimeNs(double timeMs) const;
  // The streams pause exactly at this time.
  double getLimitMs() const { return limitMs_; }
  void setLimitMs(double limitMs) { limitMs_ = limitMs; }
  bool isAtLimit() const { return getTimeMs() >= limitMs_; }

  // A stream holds the clock back from its first call on.
  void setStreamTimeMs(StreamDirection direction, double timeMs);
  // These two return false once stopClock has been called.
  bool waitForTime(double timeMs) const;
  bool waitUntil(const std::function<bool()>& isSatisfied) const;
  void stopClock() { isStopped_ = true; }

 private:
  const double speed_;
  const int64_t startUptimeNs_ = getUptimeNs();
  std::atomic<double> limitMs_;
  std::array<std::atomic<double>, 2> streamTimesMs_;
  std::atomic<bool> isStopped_ = false;
};

}  // namespace truetake
