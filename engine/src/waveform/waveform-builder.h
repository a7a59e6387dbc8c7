// Collects the peak magnitude of each 10 ms of a stream, over all of its channels.
#pragma once

#include <vector>

#include "codec/audio-stream.h"

namespace truetake {

// At the closest zoom, 2 s across a phone's screen, a bucket is about two points wide.
constexpr int kWaveformBucketMs = 10;

class WaveformBuilder {
 public:
  explicit WaveformBuilder(AudioFormat format) : format_(format) {}

  void appendFrames(const float* frames, size_t frameCount);

  int64_t getFrameCount() const { return frameCount_; }
  // Linear, and above 1 where the audio exceeds full scale. The last bucket may be partly filled.
  const std::vector<float>& getBucketPeaks() const { return bucketPeaks_; }

 private:
  AudioFormat format_;
  std::vector<float> bucketPeaks_;
  int64_t frameCount_ = 0;
  int64_t bucketEndFrame_ = 0;
};

}  // namespace truetake
