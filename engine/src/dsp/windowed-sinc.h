// The impulse response behind the tuner's low-pass, band-pass and fractional-delay filters.
#pragma once

#include <cmath>
#include <numbers>
#include <numeric>
#include <vector>

namespace truetake {

// Returns a Hann-windowed sinc with unit gain at 0 Hz. `cutoff` is in cycles per sample. The peak lies
// centerOffset samples, from -0.5 to 0.5, after the middle of the taps.
inline std::vector<float> createWindowedSinc(size_t tapCount, double cutoff, double centerOffset = 0) {
  const auto length = static_cast<double>(tapCount);
  std::vector<float> taps(tapCount);
  for (size_t index = 0; index < tapCount; ++index) {
    const double angle =
        2 * std::numbers::pi * (static_cast<double>(index) - (length - 1) / 2 - centerOffset);
    const double sinc = angle == 0 ? 1 : std::sin(cutoff * angle) / (cutoff * angle);
    taps[index] = static_cast<float>(sinc * (1 + std::cos(angle / length)));
  }
  const double sum = std::accumulate(taps.begin(), taps.end(), 0.0);
  for (float& tap : taps) tap = static_cast<float>(tap / sum);
  return taps;
}

}  // namespace truetake
