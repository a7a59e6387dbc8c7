#include "tuning/fractional-delay.h"

#include "dsp/vector-math.h"
#include "dsp/windowed-sinc.h"

namespace truetake {
namespace {

// Rounding a delay to 1/256 sample leaves an error below -60 dB at 5 kHz.
constexpr int kPhaseCount = 256;

// Element i interpolates at i / kPhaseCount of the way from one sample to the next.
std::vector<std::vector<float>> createPhaseFilters() {
  std::vector<std::vector<float>> filters;
  for (int phase = 0; phase <= kPhaseCount; ++phase) {
    filters.push_back(
        createWindowedSinc(kDelayTapCount, 0.5, static_cast<double>(phase) / kPhaseCount - 0.5));
  }
  return filters;
}

}  // namespace

void readDelayedSamples(const float* samples, double delay, std::span<float> output) {
  static const std::vector<std::vector<float>> phaseFilters = createPhaseFilters();
  const double wholeDelay = std::ceil(delay);
  const auto phase = static_cast<size_t>(std::lround((wholeDelay - delay) * kPhaseCount));
  const float* firstSample = samples - static_cast<ptrdiff_t>(wholeDelay) - (kDelayTapCount / 2 - 1);
  computeSlidingDotProducts(firstSample, phaseFilters[phase], output);
}

}  // namespace truetake
