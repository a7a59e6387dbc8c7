// Reads an InputStream with silence in place of lost frames, so that what follows a loss keeps its timing.
// A loss shows as timestamps that are late and stay late; jitter comes back.
#pragma once

#include <deque>
#include <vector>

#include "device/input-stream.h"

namespace truetake {

// A larger difference between timestamps is a fault of the clock: a real one would have been a stall.
constexpr double kMaxPlausibleDelayMs = 5000;

class GapFiller {
 public:
  explicit GapFiller(InputStream& input) : input_(input), clock_(input.getSampleRate()) {}

  // Appends to `frames`. Late callbacks are held back until they prove to be jitter or to follow a gap.
  void readFrames(std::vector<float>& frames);
  // Appends the callbacks that are held back.
  void flushFrames(std::vector<float>& frames);
  // The clock of the frames that were appended, silence included.
  const StreamClock& getClock() const { return clock_; }

 private:
  bool isLate(const CallbackRecord& record) const;
  bool isGapConfirmed() const;
  void insertGap(std::vector<float>& frames);
  void releaseOldestRecord(std::vector<float>& frames);

  InputStream& input_;
  StreamClock clock_;
  std::deque<CallbackRecord> heldRecords_;
  // The total that the device lost, which the startFrame of its records does not count.
  int64_t lostFrameCount_ = 0;
  int64_t appendedFrameCount_ = 0;
};

}  // namespace truetake
