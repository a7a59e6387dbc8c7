// Reductions over sample buffers. The order of additions is fixed, so every CPU gives the same result.
#pragma once

#include <algorithm>
#include <cmath>
#include <cstddef>
#include <span>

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

// Sets output[i] to the dot product of `taps` and the samples from i on: an FIR filter, or a
// cross-correlation. Computing 32 outputs at a time keeps their sums in registers.
inline void computeSlidingDotProducts(const float* samples, std::span<const float> taps,
                                      std::span<float> output) {
  constexpr size_t kVectorCount = 8;
  constexpr size_t kGroupSize = 4 * kVectorCount;
  if (output.size() < kGroupSize) {
    for (size_t index = 0; index < output.size(); ++index) {
      output[index] = computeDotProduct(samples + index, taps.data(), taps.size());
    }
    return;
  }
  for (size_t index = 0; index < output.size(); index += kGroupSize) {
    // The last group overlaps the one before it.
    const size_t start = std::min(index, output.size() - kGroupSize);
    Float4 sums[kVectorCount] = {};
    for (size_t tap = 0; tap < taps.size(); ++tap) {
      for (size_t vector = 0; vector < kVectorCount; ++vector) {
        sums[vector] += taps[tap] * loadFloat4(samples + start + tap + 4 * vector);
      }
    }
    for (size_t vector = 0; vector < kVectorCount; ++vector)
      storeFloat4(&output[start + 4 * vector], sums[vector]);
  }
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
