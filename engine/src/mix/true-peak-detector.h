// Estimates the peaks of one channel's continuous waveform, which can lie between its samples.
#pragma once

#include "mix/mix-block.h"

namespace truetake {

// The limiter measures one peak and computes one gain for each cell of this many frames.
constexpr size_t kCellFrameCount = 32;
constexpr size_t kCellsPerBlock = kMixBlockFrameCount / kCellFrameCount;

using CellPeaks = std::array<float, kCellsPerBlock>;

class TruePeakDetector {
 public:
  // Interpolation needs later samples, so the first peak is that of the previous block's last cell.
  CellPeaks measureCellPeaks(const MonoBlock& block);

 private:
  static float measureMirroredStartPeak(const MonoBlock& block);
  CellPeaks appendBlock(const MonoBlock& block);

  bool isFirstBlock_ = true;
  // The measured frames, with one cell of context on each side.
  std::array<float, kMixBlockFrameCount + 2 * kCellFrameCount> samples_ = {};
};

}  // namespace truetake
