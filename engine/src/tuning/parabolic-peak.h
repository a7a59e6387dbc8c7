// Locates a maximum between the samples of a curve.
#pragma once

#include <algorithm>

namespace truetake {

struct ParabolicPeak {
  // Distance from the middle sample, from -0.5 to 0.5.
  float offset;
  float height;
};

inline ParabolicPeak fitParabolicPeak(float previous, float middle, float next) {
  const float curvature = (middle - previous) + (middle - next);
  const float offset = curvature > 0 ? std::clamp((next - previous) / (2 * curvature), -0.5f, 0.5f) : 0;
  return {offset, middle + (next - previous) * offset / 4};
}

}  // namespace truetake
