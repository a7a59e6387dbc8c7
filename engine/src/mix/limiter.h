// The master bus's look-ahead true-peak limiter. Both channels get the same gain, which is exactly 1 while
// the audio stays below the ceiling.
#pragma once

#include "mix/true-peak-detector.h"

namespace truetake {

class Limiter {
 public:
  Limiter(int sampleRate, double ceilingDb);

  // Takes a block and returns the previous one, limited.
  StereoBlock processBlock(const StereoBlock& input);

 private:
  // About 5 ms: the gain falls over this many cells before a peak.
  static constexpr size_t kAttackCellCount = 8;
  // About 20 ms, half a period at 25 Hz, so that the gain does not follow the waveform of a bass note.
  static constexpr size_t kHoldCellCount = 28;
  static_assert(kAttackCellCount + 1 < kCellsPerBlock, "the look-ahead must fit in one block");

  void appendCellPeaks(const StereoBlock& input);
  float computeCellEndGain(size_t cell);

  float threshold_;
  float releaseFactor_;
  std::array<TruePeakDetector, kMixChannelCount> detectors_;
  StereoBlock delayedBlock_ = {};
  // From kHoldCellCount cells before delayedBlock_ to the last cell measured.
  std::array<float, kHoldCellCount + 2 * kCellsPerBlock - 1> cellPeaks_ = {};
  // Gain reductions, 1 − gain, before smoothing. The newest is last.
  std::array<float, kAttackCellCount> reductions_ = {};
  float gain_ = 1;
};

}  // namespace truetake
