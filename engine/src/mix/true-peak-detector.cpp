#include "mix/true-peak-detector.h"

#include "dsp/vector-math.h"

namespace truetake {

std::array<float, kCellsPerBlock> TruePeakDetector::measureCellPeaks(const MonoBlock& block) {
  std::copy(samples_.begin() + kMixBlockFrameCount, samples_.end(), samples_.begin());
  std::copy(block.begin(), block.end(), samples_.end() - kMixBlockFrameCount);
  std::array<float, kCellsPerBlock> peaks;
  for (size_t cell = 0; cell < kCellsPerBlock; ++cell)
    peaks[cell] = findPeakMagnitude(&samples_[(cell + 1) * kCellFrameCount], kCellFrameCount);
  return peaks;
}

}  // namespace truetake
