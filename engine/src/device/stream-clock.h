// Estimates, from jittery timestamps, the time of a stream's frame 0: its origin.
#pragma once

#include <cstdint>
#include <deque>
#include <optional>

#include "device/audio-device.h"

namespace truetake {

// What an audio thread logs about one callback.
struct CallbackRecord {
  // The sum of the frame counts of all earlier callbacks.
  int64_t startFrame = 0;
  int frameCount = 0;
  int64_t timeNs = StreamCallback::kUnknownTimeNs;

  int64_t getEndFrame() const { return startFrame + frameCount; }
};

// Above 10 s of callbacks of 32 frames at 48 kHz.
constexpr int64_t kCallbackRecordCapacity = 16384;

class StreamClock {
 public:
  explicit StreamClock(int sampleRate) : sampleRate_(sampleRate) {}

  void addRecord(const CallbackRecord& record);

  // True once the estimate rests on enough timestamps, or the stream has run too long without them.
  bool isSettled() const;
  // The median over recent callbacks, so it ignores outliers and follows drift. Empty without a timestamp.
  std::optional<double> getOriginMs() const { return originMs_; }
  // The median distance of a timestamp from the estimate.
  double getJitterMs() const { return jitterMs_; }
  // How much later the record's timestamp is than the estimate predicts; 0 if either is unknown.
  double measureLatenessMs(const CallbackRecord& record) const;

 private:
  struct Observation {
    int64_t frame;
    double originMs;
  };

  double computeOriginMs(const CallbackRecord& record) const;
  double getElapsedMs(int64_t sinceFrame) const;
  void updateEstimate();

  int sampleRate_;
  int64_t endFrame_ = 0;
  int64_t estimateFrame_ = 0;
  std::deque<Observation> observations_;
  std::optional<double> originMs_;
  double jitterMs_ = 0;
};

}  // namespace truetake
