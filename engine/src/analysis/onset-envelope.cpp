#include "analysis/onset-envelope.h"

#include "analysis/spectral-flux.h"
#include "dsp/vector-math.h"

namespace truetake {
namespace {

// Half a second: longer than an onset, and short enough to follow changes of density.
constexpr size_t kLocalMeanHopCount = 43;

// Applies an odd number of centred taps.
std::vector<float> filterValues(const std::vector<float>& values, const std::vector<float>& taps) {
  std::vector<float> padded(values.size() + taps.size());
  std::copy(values.begin(), values.end(), padded.begin() + std::ssize(taps) / 2);
  std::vector<float> filtered(values.size());
  computeSlidingDotProducts(padded.data(), taps, filtered);
  return filtered;
}

}  // namespace

float TimeSeries::getValueAt(double timeMs) const {
  const double position = std::max(0.0, (timeMs - startMs) / hopMs);
  const auto index = static_cast<size_t>(position);
  if (index + 1 >= values.size()) return 0;
  return std::lerp(values[index], values[index + 1], static_cast<float>(position - std::floor(position)));
}

TimeSeries createOnsetEnvelope(const std::vector<float>& spectralFlux, double hopMs) {
  const std::vector<float> localMeans =
      filterValues(spectralFlux, std::vector(kLocalMeanHopCount, 1.0f / kLocalMeanHopCount));
  std::vector<float> peaks(spectralFlux.size());
  for (size_t hop = 0; hop < peaks.size(); ++hop)
    peaks[hop] = std::max(spectralFlux[hop] - localMeans[hop], 0.0f);

  // After smoothing, an onset between two hops is about as strong as one on a hop.
  std::vector<float> strengths = filterValues(peaks, {1, 2, 1});
  const float energy = computeDotProduct(strengths.data(), strengths.data(), strengths.size());
  const float scale = energy > 0 ? std::sqrt(static_cast<float>(strengths.size()) / energy) : 0;
  for (float& strength : strengths) strength *= scale;
  return {.values = std::move(strengths), .hopMs = hopMs, .startMs = kFluxLeadHopCount * hopMs};
}

}  // namespace truetake
