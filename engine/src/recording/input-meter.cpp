#include "recording/input-meter.h"

#include <utility>

#include "dsp/units.h"
#include "dsp/vector-math.h"

namespace truetake {
namespace {

constexpr double kBucketMs = 10;

}  // namespace

void InputMeter::addCapturedFrames(std::span<const float> frames) {
  peak_ = std::max(peak_, findPeakMagnitude(frames.data(), frames.size()));
}

void InputMeter::addRecordedFrames(int passNumber, std::span<const float> frames) {
  if (passNumber != passNumber_) {
    emitLevel();
    passNumber_ = passNumber;
    openBucketPeak_ = 0;
    openBucketFrameCount_ = 0;
  }
  recordedFrameCount_ += std::ssize(frames);

  const int64_t bucketFrameCount = convertMsToFrames(kBucketMs, sampleRate_);
  while (!frames.empty()) {
    const size_t count =
        std::min(frames.size(), static_cast<size_t>(bucketFrameCount - openBucketFrameCount_));
    openBucketPeak_ = std::max(openBucketPeak_, findPeakMagnitude(frames.data(), count));
    openBucketFrameCount_ = (openBucketFrameCount_ + static_cast<int64_t>(count)) % bucketFrameCount;
    if (openBucketFrameCount_ == 0) bucketPeaks_.emplace_back(std::exchange(openBucketPeak_, 0.0f));
    frames = frames.subspan(count);
  }
}

void InputMeter::emitLevel() {
  emitEvent_("inputLevel", Value::Object{{"peak", std::exchange(peak_, 0.0f)},
                                         {"passNumber", passNumber_},
                                         {"recordedMs", convertFramesToMs(recordedFrameCount_, sampleRate_)},
                                         {"bucketPeaks", std::exchange(bucketPeaks_, {})}});
}

}  // namespace truetake
