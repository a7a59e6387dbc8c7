#include "waveform/waveform-builder.h"

#include "dsp/vector-math.h"

namespace truetake {

void WaveformBuilder::appendFrames(const float* frames, size_t frameCount) {
  const int64_t endFrame = frameCount_ + static_cast<int64_t>(frameCount);
  while (frameCount_ < endFrame) {
    if (frameCount_ == bucketEndFrame_) {
      bucketPeaks_.push_back(0);
      // Computed from the start of the stream, because a bucket need not be a whole number of frames.
      bucketEndFrame_ =
          static_cast<int64_t>(bucketPeaks_.size()) * kWaveformBucketMs * format_.sampleRate / 1000;
    }
    const int64_t spanFrameCount = std::min(endFrame, bucketEndFrame_) - frameCount_;
    const auto sampleCount = static_cast<size_t>(spanFrameCount * format_.channelCount);
    bucketPeaks_.back() = std::max(bucketPeaks_.back(), findPeakMagnitude(frames, sampleCount));
    frames += sampleCount;
    frameCount_ += spanFrameCount;
  }
}

}  // namespace truetake
