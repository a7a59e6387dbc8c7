#include "tuning/cycle-meter.h"

#include <numbers>

#include "dsp/smoothstep.h"
#include "dsp/vector-math.h"
#include "tuning/peak-interpolation.h"

namespace truetake {
namespace {

// Covers jitter and the tracker's error, and rarely reaches a side peak that a formant causes.
constexpr double kPeriodTolerance = 0.05;
// Below this correlation the cycle does not repeat, and the tracker's period is the better estimate.
constexpr float kMinCycleCorrelation = 0.2f;
// The lags to either side that interpolatePeakOffset reads.
constexpr int kInterpolationRadius = 2;
// The RMS frequency, as a multiple of the fundamental, at which brightness reaches 1.
constexpr float kBrightHarmonicNumber = 1.3f;
// Prevents a division by zero in digital silence.
constexpr float kMinEnergy = 1e-15f;

}  // namespace

double CycleMeter::measurePeriod(const float* center, double expectedPeriod) {
  const auto radius = static_cast<int>(expectedPeriod);
  const auto length = static_cast<size_t>(2 * radius + 1);
  window_.resize(length);
  windowed_.resize(length);
  for (int index = 0; index <= 2 * radius; ++index) {
    window_[index] = computeSmoothstep(1 - std::abs(static_cast<float>(index - radius)) /
                                               static_cast<float>(expectedPeriod));
  }
  // Fills windowed_ and returns its weighted energy.
  const auto applyWindow = [&](const float* samples) {
    for (size_t index = 0; index < length; ++index) windowed_[index] = window_[index] * samples[index];
    return computeDotProduct(windowed_.data(), samples, length) + kMinEnergy;
  };

  const int minLag = static_cast<int>(expectedPeriod * (1 - kPeriodTolerance)) - kInterpolationRadius;
  const int maxLag =
      static_cast<int>(std::ceil(expectedPeriod * (1 + kPeriodTolerance))) + kInterpolationRadius;
  const float* samples = center - radius;
  const float minLagEnergy = applyWindow(samples + minLag);
  const float maxLagEnergy = applyWindow(samples + maxLag);
  const float energy = applyWindow(samples);

  // The window spans whole periods, so the energy under it is almost linear in the lag.
  const float energyPerLag = (maxLagEnergy - minLagEnergy) / static_cast<float>(maxLag - minLag);
  correlations_.clear();
  for (int lag = minLag; lag <= maxLag; ++lag) {
    const float lagEnergy =
        std::max(minLagEnergy + energyPerLag * static_cast<float>(lag - minLag), kMinEnergy);
    correlations_.push_back(computeDotProduct(windowed_.data(), samples + lag, length) /
                            std::sqrt(energy * lagEnergy));
  }

  const auto peak = std::max_element(correlations_.begin() + kInterpolationRadius,
                                     correlations_.end() - kInterpolationRadius);
  const auto peakLag = static_cast<double>(minLag + (peak - correlations_.begin()));
  return *peak >= kMinCycleCorrelation ? peakLag + interpolatePeakOffset(&*peak) : expectedPeriod;
}

CycleShape measureCycleShape(const float* center, double period) {
  const auto halfPeriod = static_cast<float>(period / 2);
  const auto radius = static_cast<int>(halfPeriod);
  float energy = kMinEnergy;
  // The slope stresses the high frequencies, which are strongest at the pulse.
  float slopeEnergy = kMinEnergy;
  float slopeMoment = 0;
  for (int index = -radius; index <= radius; ++index) {
    const auto offset = static_cast<float>(index);
    const float slope = center[index] - center[index - 1];
    energy += center[index] * center[index];
    slopeEnergy += slope * slope;
    // The weight falls to 0 at the cycle's ends, where energy belongs equally to the adjacent cycle.
    slopeMoment += slope * slope * offset * (halfPeriod - std::abs(offset));
  }

  const float harmonicNumber = std::sqrt(slopeEnergy / energy) * halfPeriod / std::numbers::pi_v<float>;
  return {
      .pulseOffset = slopeMoment / (slopeEnergy * halfPeriod),
      .brightness = std::clamp((harmonicNumber - 1) / (kBrightHarmonicNumber - 1), 0.0f, 1.0f),
  };
}

}  // namespace truetake
