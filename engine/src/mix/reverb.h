// The vocal reverb: allpass diffusers into a feedback delay network.
#pragma once

#include <vector>

#include "dsp/biquad.h"
#include "dsp/simd.h"
#include "mix/delay-memory.h"
#include "mix/mix-block.h"

namespace truetake {

// By then the reverb has decayed by more than 80 dB.
constexpr double kReverbTailMs = 2000;

class Reverb {
 public:
  explicit Reverb(int sampleRate);

  // Returns the reverberation alone, at its level for a reverb amount of 1.
  StereoBlock processBlock(const StereoBlock& input);

 private:
  // A delay followed by a two-tap low-pass filter that sets its decay.
  struct FeedbackLine {
    DelayLine delay;
    Float4 currentGain;
    Float4 previousGain;

    Float4 readDampedFrames(const float* cursor) const;
  };

  MonoBlock createDiffusedSend(const StereoBlock& input);

  Biquad sendFilter_;
  DelayMemory memory_;
  std::vector<DelayLine> diffusers_;
  std::vector<FeedbackLine> lines_;
};

}  // namespace truetake
