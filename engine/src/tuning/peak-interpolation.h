// Locates a maximum of a correlation between its samples. `peak` points at the highest sample.
#pragma once

#include <algorithm>
#include <cmath>

namespace truetake {

// Returns the distance of the maximum from `peak`, from -0.5 to 0.5, on the quartic through peak[-2] to
// peak[2]. A parabola through three samples would be off by more than a cent for a high, bright voice.
inline float interpolatePeakOffset(const float* peak) {
  const float cubic = (peak[2] - peak[-2] - 2 * (peak[1] - peak[-1])) / 12;
  const float quartic = (peak[2] + peak[-2] - 4 * (peak[1] + peak[-1]) + 6 * peak[0]) / 24;
  const float linear = (peak[1] - peak[-1]) / 2 - cubic;
  const float quadratic = (peak[1] + peak[-1]) / 2 - peak[0] - quartic;

  constexpr int kNewtonStepCount = 3;
  float offset = 0;
  for (int step = 0; step < kNewtonStepCount; ++step) {
    const float slope = linear + offset * (2 * quadratic + offset * (3 * cubic + offset * 4 * quartic));
    const float curvature = 2 * quadratic + offset * (6 * cubic + offset * 12 * quartic);
    if (curvature < 0) offset = std::clamp(offset - slope / curvature, -0.5f, 0.5f);
  }
  return offset;
}

// Returns the amplitude of the sinusoid through peak[-1] to peak[1], which needs only three samples for
// each cycle. peak[0] must be positive.
inline float interpolatePeakHeight(const float* peak) {
  const float cosine = std::clamp((peak[-1] + peak[1]) / (2 * peak[0]), -0.5f, 0.9999f);
  const float slope = (peak[1] - peak[-1]) / 2;
  return std::sqrt(peak[0] * peak[0] + slope * slope / (1 - cosine * cosine));
}

}  // namespace truetake
