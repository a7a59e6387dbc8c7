// Estimates the peaks of one channel's continuous waveform, which can lie between its samples.
#pragma once

#include "mix/mix-block.h"

namespace truetake {

// The limiter measures one peak and computes one gain for each cell of this many frames.
constexpr size_t kCellFrameCount = 32;
constexpr size_t kCellsPerBlock = kMixBlockFrameCount / kCellFrameCount;

class TruePeakDetector {
 public:
  // Interpolation needs later samples, so the first peak is that of the previous block's last cell.
  std::array<float, kCellsPerBlock> measureCellPeaks(const MonoBlock& block);

 private:
  // The measured frames, with one cell of context on each side.
  std::array<float, kMixBlockFrameCount + 2 * kCellFrameCount> samples_ = {};
};

}  // namespace truetake
