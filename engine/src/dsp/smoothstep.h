// An S-curve within 1 % of a raised cosine, which the compiler can vectorise.
#pragma once

#include <algorithm>

namespace truetake {

// Rises from 0 to 1 as `fraction` does, and is constant outside that range.
inline float computeSmoothstep(float fraction) {
  const float clamped = std::min(std::max(fraction, 0.0f), 1.0f);
  return clamped * clamped * (3 - 2 * clamped);
}

}  // namespace truetake
