// Decides when one virtual stream calls the engine, with how many frames and with which timestamp.
#pragma once

#include <atomic>
#include <optional>
#include <random>

#include "callback-profiler.h"
#include "device/audio-device.h"
#include "virtual-clock.h"
#include "virtual-settings.h"

namespace truetake {

struct VirtualBuffer {
  int frameCount = 0;
  int64_t timeNs = StreamCallback::kUnknownTimeNs;
  // The hardware plays silence, or drops what it captured, without a callback.
  bool isLost = false;
};

class CallbackScheduler {
 public:
  // sampleRate is the true one, with any clock error.
  CallbackScheduler(StreamDirection direction, int sampleRate, const VirtualSettings& settings,
                    VirtualClock& clock);

  // The stream's thread. Returns nothing once the clock has stopped.
  std::optional<VirtualBuffer> waitForBuffer();
  void runCallback(StreamCallback& callback, const VirtualBuffer& buffer, float* frames);

  // Any thread. The next durationMs of buffers are lost.
  void injectGap(double durationMs);
  Value describeStatistics() const { return profiler_.describeStatistics(); }

 private:
  int chooseFrameCount(double timeMs);
  int64_t createTimestampNs(double timeMs);

  const StreamDirection direction_;
  const int sampleRate_;
  const VirtualSettings& settings_;
  VirtualClock& clock_;
  CallbackProfiler profiler_;
  std::mt19937 random_;
  int64_t nextFrame_ = 0;
  std::atomic<int64_t> gapFrameCount_ = 0;
};

}  // namespace truetake
