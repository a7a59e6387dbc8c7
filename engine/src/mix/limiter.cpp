#include "mix/limiter.h"

#include <numeric>

#include "dsp/units.h"
#include "dsp/vector-math.h"

namespace truetake {
namespace {

// Covers 16-bit rounding and the passband ripple of the detector's and a meter's interpolation filters.
constexpr double kCeilingMarginDb = 0.1;
// The time constant of the recovery: short enough that a kick does not lower the syllable after it.
constexpr double kReleaseMs = 60;
// Less than one 16-bit step. A smaller reduction ends, so that the gain returns to exactly 1.
constexpr float kMinReduction = 1e-5f;

}  // namespace

Limiter::Limiter(int sampleRate, double ceilingDb)
    : threshold_(static_cast<float>(convertDbToGain(ceilingDb - kCeilingMarginDb))),
      releaseFactor_(
          static_cast<float>(std::exp(-convertFramesToMs(kCellFrameCount, sampleRate) / kReleaseMs))) {}

void Limiter::appendCellPeaks(const StereoBlock& input) {
  const auto leftPeaks = detectors_[0].measureCellPeaks(input[0]);
  const auto rightPeaks = detectors_[1].measureCellPeaks(input[1]);
  const auto newPeaks = std::shift_left(cellPeaks_.begin(), cellPeaks_.end(), kCellsPerBlock);
  std::transform(leftPeaks.begin(), leftPeaks.end(), rightPeaks.begin(), newPeaks,
                 [](float left, float right) { return std::max(left, right); });
}

// A peak enters the window kAttackCellCount cells early. When it plays, every reduction in the moving
// average is therefore at least the one that it requires.
float Limiter::computeCellEndGain(size_t cell) {
  const float peak = findPeakMagnitude(&cellPeaks_[cell], kHoldCellCount + 1 + kAttackCellCount);
  const float required = 1 - threshold_ / std::max(peak, threshold_);
  const float released = reductions_.back() > kMinReduction ? releaseFactor_ * reductions_.back() : 0;
  std::shift_left(reductions_.begin(), reductions_.end(), 1);
  reductions_.back() = std::max(required, released);
  return 1 - std::accumulate(reductions_.begin(), reductions_.end(), 0.0f) / kAttackCellCount;
}

StereoBlock Limiter::processBlock(const StereoBlock& input) {
  appendCellPeaks(input);
  StereoBlock output;
  for (size_t cell = 0; cell < kCellsPerBlock; ++cell) {
    const float startGain = gain_;
    gain_ = computeCellEndGain(cell);
    const float gainStep = (gain_ - startGain) / kCellFrameCount;
    for (int step = 0; step < static_cast<int>(kCellFrameCount); ++step) {
      const size_t index = cell * kCellFrameCount + static_cast<size_t>(step);
      const float gain = startGain + gainStep * static_cast<float>(step);
      output[0][index] = gain * delayedBlock_[0][index];
      output[1][index] = gain * delayedBlock_[1][index];
    }
  }
  delayedBlock_ = input;
  return output;
}

}  // namespace truetake
