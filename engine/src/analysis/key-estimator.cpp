#include "analysis/key-estimator.h"

#include <algorithm>
#include <cmath>

#include "analysis/chroma.h"

namespace truetake {
namespace {

// The share of each semitone above the tonic, after Albrecht and Shanahan (2013). In minor, weight is moved
// from the leading tone to the flat seventh, which popular music prefers.
constexpr Chroma kMajorProfile = {0.238, 0.006, 0.111, 0.006, 0.137, 0.094,
                                  0.016, 0.214, 0.009, 0.080, 0.008, 0.081};
constexpr Chroma kMinorProfile = {0.220, 0.006, 0.104, 0.123, 0.019, 0.103,
                                  0.012, 0.214, 0.062, 0.022, 0.090, 0.023};

// About a second. A beat usually opens on its tonic chord, which separates a key from its relative.
constexpr size_t kOpeningHopCount = 5;

// A key's log-odds are a weighted sum of its correlations with the whole file and with the opening. The
// weights are fitted on labelled music so that the probabilities are calibrated; see docs/beat-analysis.md.
constexpr double kWholeFileWeight = 11.5;
constexpr double kOpeningWeight = 1.7;
constexpr double kMinorLogOdds = 0.6;
// The log-odds that the music has no key. They exceed those of any key whose correlations are below about
// 0.7, as for drums alone.
constexpr double kNoKeyLogOdds = 9.3;
// Below this, the peaks hardly prefer semitones and can match a key only by chance, so the log-odds of
// every key shrink in proportion.
constexpr double kMinTunedConcentration = 0.12;

std::span<const PitchHistogram> findOpening(std::span<const PitchHistogram> histograms) {
  while (!histograms.empty() && histograms.front() == PitchHistogram{}) histograms = histograms.subspan(1);
  return histograms.first(std::min(kOpeningHopCount, histograms.size()));
}

}  // namespace

std::vector<KeyCandidate> rankKeys(std::span<const PitchHistogram> histograms) {
  const ReferenceTuning tuning = estimateReferenceTuning(histograms);
  const double evidenceScale = std::min(1.0, tuning.concentration / kMinTunedConcentration);
  const Chroma wholeFileChroma = computeChroma(histograms, tuning.offsetSemitones);
  const Chroma openingChroma = computeChroma(findOpening(histograms), tuning.offsetSemitones);
  const double noKeyOddsPerKey = std::exp(kNoKeyLogOdds) / (2 * kPitchClassCount);

  std::vector<KeyCandidate> keys;
  double totalOdds = 0;
  for (const bool isMinor : {false, true}) {
    const Chroma& profile = isMinor ? kMinorProfile : kMajorProfile;
    for (size_t tonic = 0; tonic < kPitchClassCount; ++tonic) {
      const double logOdds = kWholeFileWeight * correlateChroma(wholeFileChroma, profile, tonic) +
                             kOpeningWeight * correlateChroma(openingChroma, profile, tonic) +
                             (isMinor ? kMinorLogOdds : 0);
      const double odds = std::exp(evidenceScale * logOdds) + noKeyOddsPerKey;
      keys.push_back({.tonic = tonic, .isMinor = isMinor, .probability = odds});
      totalOdds += odds;
    }
  }
  for (KeyCandidate& key : keys) key.probability /= totalOdds;
  std::stable_sort(keys.begin(), keys.end(), [](const KeyCandidate& first, const KeyCandidate& second) {
    return first.probability > second.probability;
  });
  return keys;
}

}  // namespace truetake
