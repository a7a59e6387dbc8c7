#include "analysis/chroma.h"

#include <cmath>
#include <complex>
#include <numbers>
#include <numeric>

namespace truetake {
namespace {

constexpr double kRadiansPerSemitone = 2 * std::numbers::pi;

PitchHistogram sumHistograms(std::span<const PitchHistogram> histograms) {
  PitchHistogram sum = {};
  for (const PitchHistogram& histogram : histograms) {
    for (size_t bin = 0; bin < sum.size(); ++bin) sum[bin] += histogram[bin];
  }
  return sum;
}

double convertBinToSemitones(size_t bin) {
  return static_cast<double>(bin) / kBinsPerPitchClass;
}

// To a mean of 0 and, unless it is flat, a length of 1.
Chroma standardizeChroma(Chroma chroma) {
  const double mean = std::accumulate(chroma.begin(), chroma.end(), 0.0) / kPitchClassCount;
  for (double& weight : chroma) weight -= mean;
  const double length = std::sqrt(std::inner_product(chroma.begin(), chroma.end(), chroma.begin(), 0.0));
  for (double& weight : chroma) weight = length > 0 ? weight / length : 0;
  return chroma;
}

}  // namespace

// The circular mean of each peak's distance from a semitone.
ReferenceTuning estimateReferenceTuning(std::span<const PitchHistogram> histograms) {
  const PitchHistogram weights = sumHistograms(histograms);
  std::complex<double> sum;
  for (size_t bin = 0; bin < weights.size(); ++bin)
    sum += std::polar<double>(weights[bin], kRadiansPerSemitone * convertBinToSemitones(bin));
  const double totalWeight = std::accumulate(weights.begin(), weights.end(), 0.0);
  if (totalWeight == 0) return {};
  return {.offsetSemitones = std::arg(sum) / kRadiansPerSemitone,
          .concentration = std::abs(sum) / totalWeight};
}

Chroma computeChroma(std::span<const PitchHistogram> histograms, double offsetSemitones) {
  const PitchHistogram weights = sumHistograms(histograms);
  Chroma chroma = {};
  for (size_t bin = 0; bin < weights.size(); ++bin) {
    const double semitones = convertBinToSemitones(bin) - offsetSemitones;
    const size_t pitchClass =
        static_cast<size_t>(std::lround(semitones + kPitchClassCount)) % kPitchClassCount;
    // A peak midway between two semitones counts for neither.
    chroma[pitchClass] += weights[bin] * (1 + std::cos(kRadiansPerSemitone * semitones)) / 2;
  }
  return chroma;
}

double correlateChroma(const Chroma& chroma, const Chroma& profile, size_t tonic) {
  const Chroma standardChroma = standardizeChroma(chroma);
  const Chroma standardProfile = standardizeChroma(profile);
  double sum = 0;
  for (size_t degree = 0; degree < kPitchClassCount; ++degree)
    sum += standardProfile[degree] * standardChroma[(tonic + degree) % kPitchClassCount];
  return sum;
}

}  // namespace truetake
