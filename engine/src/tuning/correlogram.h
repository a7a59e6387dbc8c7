// Normalised cross-correlation of a take with itself, for a run of frames and every lag of the pitch range.
#pragma once

#include <vector>

#include "dsp/low-band-reader.h"

namespace truetake {

class Correlogram {
 public:
  Correlogram(const LowBandReader& reader, size_t firstFrame, size_t frameCount);

  // Element `lag` of the result is from -1 to 1. frameOffset counts from firstFrame.
  std::vector<float> computeCorrelations(size_t frameOffset) const;
  float computeRms(size_t frameOffset) const;

 private:
  size_t getWindowLength(size_t frameOffset) const;
  float getEnergy(size_t startIndex, size_t length) const;

  size_t lagCount_;
  // Adjacent frames share the sums of their common blocks. Block i spans blockStarts_[i] to [i + 1].
  std::vector<size_t> blockStarts_;
  // One row of lagCount_ sums of products for each block.
  std::vector<float> blockProducts_;
  // Element i is the sum of the squares of the samples before i.
  std::vector<double> cumulativeEnergy_;
};

}  // namespace truetake
