// The shape of every fade in the mix.
#pragma once

#include <cmath>

#include "mix/mix-graph.h"

namespace truetake {

// Long enough to remove the click of a cut through a low note, and too short to soften a consonant.
constexpr double kEdgeFadeMs = 5;

// Rises from 0 before `fade` to 1 after it, with a continuous slope.
inline float getFadeInGain(FrameRange fade, int64_t frame) {
  if (frame < fade.startFrame) return 0;
  if (frame >= fade.endFrame) return 1;
  const float phase =
      (static_cast<float>(frame - fade.startFrame) + 0.5f) / static_cast<float>(fade.getFrameCount());
  return phase * phase * (3 - 2 * phase);
}

inline float getFadeOutGain(FrameRange fade, int64_t frame) {
  return 1 - getFadeInGain(fade, frame);
}

// Scales one side's gain so that a crossfade between signals with this correlation has constant power.
// Gains that sum to 1 would dip by 3 dB between unrelated takes; equal-power gains would add 3 dB between
// identical ones.
inline float compensateCrossfadeGain(float gain, float correlation) {
  return gain / std::sqrt(1 - 2 * (1 - correlation) * gain * (1 - gain));
}

}  // namespace truetake
