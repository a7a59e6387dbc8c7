// Reduces bucket peaks to the resolutions that the screens draw.
#pragma once

#include <cstdint>
#include <vector>

namespace truetake {

// One linear peak for each bucket; 255 is full scale.
using WaveformLevel = std::vector<uint8_t>;

WaveformLevel quantizePeaks(const std::vector<float>& bucketPeaks);

// Returns finestLevel, then levels of half the previous resolution until one has at most 64 peaks.
std::vector<WaveformLevel> createZoomLevels(WaveformLevel finestLevel);

// Returns 96 peaks from 0 to 1 that span bucketPeaks, which must not be empty.
std::vector<float> createOverviewPeaks(const std::vector<float>& bucketPeaks);

}  // namespace truetake
