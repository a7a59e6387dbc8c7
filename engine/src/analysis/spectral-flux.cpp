#include "analysis/spectral-flux.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <numeric>

#include "dsp/power-spectrum.h"

namespace truetake {
namespace {

// Bands from 20 Hz to 5 kHz, spaced about like the ear's, so that the many high bins do not dominate.
constexpr std::array kBandEdgeBins = {1,  3,  5,  7,  9,  11, 13, 15, 17,  19,  22,  25,  28,  32,
                                      37, 42, 48, 55, 63, 73, 84, 97, 112, 129, 149, 172, 199, 230};
constexpr size_t kBandCount = kBandEdgeBins.size() - 1;
// A band's weight is its frequency to this power. A kick then outweighs an off-beat hi-hat; with a steeper
// slope, a syncopated kick would outweigh the snare.
constexpr double kBandWeightExponent = -0.25;

using BandValues = std::array<float, kBandCount>;

BandValues createBandWeights() {
  BandValues weights;
  for (size_t band = 0; band < kBandCount; ++band) {
    const double centerBin = (kBandEdgeBins[band] + kBandEdgeBins[band + 1] - 1) / 2.0;
    weights[band] = static_cast<float>(std::pow(centerBin, kBandWeightExponent));
  }
  return weights;
}

// The square root of each band's amplitude. It compresses like a logarithm, but alike at every file level.
BandValues measureBandLevels(PowerSpectrum& spectrum, const float* windowCenter) {
  const float* powers = spectrum.computePowers(windowCenter - kFluxWindowSampleCount / 2).data();
  BandValues levels;
  for (size_t band = 0; band < kBandCount; ++band)
    levels[band] = std::accumulate(powers + kBandEdgeBins[band], powers + kBandEdgeBins[band + 1], 0.0f);
  for (float& level : levels) level = std::sqrt(std::sqrt(level));
  return levels;
}

}  // namespace

void computeSpectralFlux(const float* samples, std::span<float> flux) {
  const BandValues weights = createBandWeights();
  PowerSpectrum spectrum(kFluxWindowSampleCount);
  BandValues previousLevels = measureBandLevels(spectrum, samples - kFluxHopSampleCount);
  for (size_t hop = 0; hop < flux.size(); ++hop) {
    const BandValues levels = measureBandLevels(spectrum, samples + hop * kFluxHopSampleCount);
    float rise = 0;
    for (size_t band = 0; band < kBandCount; ++band)
      rise += weights[band] * std::max(levels[band] - previousLevels[band], 0.0f);
    flux[hop] = rise;
    previousLevels = levels;
  }
}

}  // namespace truetake
