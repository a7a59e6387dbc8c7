#include "analysis/tempo-estimator.h"

#include <array>
#include <numeric>

#include "dsp/vector-math.h"

namespace truetake {
namespace {

constexpr int kMinBpm = 60;
constexpr int kMaxBpm = 180;
constexpr int kCandidatesPerBpm = 100;
// Listeners hear the beat at the metrical level nearest to about this tempo. The preference is a Gaussian
// with a deviation of one octave.
constexpr double kPreferredBpm = 115;
// The lags at which music repeats, in beats, from a sixteenth note to four bars. A tempo at 2/3 or 4/3 of the
// true one, which syncopation suggests, misses the shortest and the longest.
constexpr std::array kMetricalLagsInBeats = {0.25, 0.5, 1.0, 2.0, 3.0, 4.0, 8.0, 16.0};
// For noise, the best score stays below this divided by the square root of the hop count.
constexpr double kMinSignificance = 2.5;

// The values are 1 at lag 0, or empty if the onsets are constant.
TimeSeries computeAutocorrelation(const TimeSeries& onsets) {
  std::vector<float> centered = onsets.values;
  const float sum = std::accumulate(centered.begin(), centered.end(), 0.0f);
  for (float& value : centered) value -= sum / static_cast<float>(centered.size());
  const float energy = computeDotProduct(centered.data(), centered.data(), centered.size());

  const auto maxLag =
      static_cast<size_t>(kMetricalLagsInBeats.back() * kMsPerMinute / kMinBpm / onsets.hopMs) + 1;
  std::vector<float> correlations(energy > 0 ? std::min(maxLag + 1, centered.size()) : 0);
  for (size_t lag = 0; lag < correlations.size(); ++lag)
    correlations[lag] = computeDotProduct(centered.data(), &centered[lag], centered.size() - lag) / energy;
  return {.values = std::move(correlations), .hopMs = onsets.hopMs};
}

double scoreTempo(const TimeSeries& autocorrelation, double bpm) {
  double sum = 0;
  for (const double beatCount : kMetricalLagsInBeats)
    sum += autocorrelation.getValueAt(beatCount * kMsPerMinute / bpm);
  const double octaveDistance = std::log2(bpm / kPreferredBpm);
  return sum / kMetricalLagsInBeats.size() * std::exp(-octaveDistance * octaveDistance / 2);
}

}  // namespace

std::optional<double> estimateTempo(const TimeSeries& onsets) {
  const TimeSeries autocorrelation = computeAutocorrelation(onsets);
  if (autocorrelation.values.empty()) return std::nullopt;
  std::optional<double> bestBpm;
  double bestScore = kMinSignificance / std::sqrt(onsets.values.size());
  for (int candidate = kMinBpm * kCandidatesPerBpm; candidate <= kMaxBpm * kCandidatesPerBpm; ++candidate) {
    const double bpm = static_cast<double>(candidate) / kCandidatesPerBpm;
    const double score = scoreTempo(autocorrelation, bpm);
    if (score > bestScore) {
      bestScore = score;
      bestBpm = bpm;
    }
  }
  return bestBpm;
}

}  // namespace truetake
