// A second-order recursive filter.
#pragma once

#include <cmath>
#include <cstddef>
#include <numbers>

namespace truetake {

// The analogue section (highGain s² + bandGain s / quality + lowGain) / (s² + s / quality + 1), in which
// s is 1 at frequencyHz.
struct BiquadDesign {
  double frequencyHz = 0;
  double quality = std::numbers::sqrt2 / 2;
  double lowGain = 0;
  double bandGain = 0;
  double highGain = 0;
};

class Biquad {
 public:
  // Applies the bilinear transform.
  Biquad(const BiquadDesign& design, int sampleRate) {
    const double warped = std::tan(std::numbers::pi * design.frequencyHz / sampleRate);
    const double band = warped / design.quality;
    const double low = warped * warped;
    const double scale = 1 / (1 + band + low);
    b0_ = scale * (design.highGain + design.bandGain * band + design.lowGain * low);
    b1_ = scale * 2 * (design.lowGain * low - design.highGain);
    b2_ = scale * (design.highGain - design.bandGain * band + design.lowGain * low);
    a1_ = scale * 2 * (low - 1);
    a2_ = scale * (1 - band + low);
  }

  void filterSamples(float* samples, size_t sampleCount) {
    for (size_t index = 0; index < sampleCount; ++index) {
      const double input = samples[index];
      const double output = b0_ * input + firstState_;
      firstState_ = b1_ * input + secondState_ - a1_ * output;
      secondState_ = b2_ * input - a2_ * output;
      samples[index] = static_cast<float>(output);
    }
    if (std::abs(firstState_) + std::abs(secondState_) < kMinState) firstState_ = secondState_ = 0;
  }

 private:
  // In silence the state would decay into denormal numbers, which are slow.
  static constexpr double kMinState = 1e-15;

  double b0_, b1_, b2_, a1_, a2_;
  double firstState_ = 0;
  double secondState_ = 0;
};

}  // namespace truetake
