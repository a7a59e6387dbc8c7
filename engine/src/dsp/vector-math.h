// Reductions over sample buffers. The order of additions is fixed, so every CPU gives the same result.
#pragma once

#include <algorithm>
#include <cmath>
#include <cstddef>

#include "dsp/simd.h"

namespace truetake {

inline float computeDotProduct(const float* first, const float* second, size_t count) {
  Float4 lowSum = {};
  Float4 highSum = {};
  size_t index = 0;
  for (; index + 8 <= count; index += 8) {
    lowSum += loadFloat4(first + index) * loadFloat4(second + index);
    highSum += loadFloat4(first + index + 4) * loadFloat4(second + index + 4);
  }
  float sum = sumLanes(lowSum + highSum);
  for (; index < count; ++index) sum += first[index] * second[index];
  return sum;
}

inline float findPeakMagnitude(const float* samples, size_t count) {
  Float4 peaks = {};
  size_t index = 0;
  for (; index + 4 <= count; index += 4)
    peaks = getLaneMaxima(peaks, getLaneMagnitudes(loadFloat4(samples + index)));
  float peak = std::max({peaks[0], peaks[1], peaks[2], peaks[3]});
  for (; index < count; ++index) peak = std::max(peak, std::abs(samples[index]));
  return peak;
}

}  // namespace truetake
