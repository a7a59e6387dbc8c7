// A fixed delay for feedback loops, read and written four frames at a time.
#pragma once

#include <vector>

#include "dsp/simd.h"

namespace truetake {

class DelayLine {
 public:
  // The delay is 4 × vectorCount frames.
  explicit DelayLine(size_t vectorCount) : vectors_(vectorCount) {}

  // The frames that the next writeFrames replaces.
  Float4 readFrames() const { return vectors_[index_]; }

  void writeFrames(Float4 frames) {
    vectors_[index_] = getLaneMagnitudes(frames) > kMinMagnitude ? frames : Float4{};
    if (++index_ == vectors_.size()) index_ = 0;
  }

 private:
  // −200 dB. Smaller samples become 0, so a decaying loop never reaches denormal numbers, which are slow.
  static constexpr float kMinMagnitude = 1e-10f;

  std::vector<Float4> vectors_;
  size_t index_ = 0;
};

}  // namespace truetake
