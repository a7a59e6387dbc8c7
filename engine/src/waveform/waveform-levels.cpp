#include "waveform/waveform-levels.h"

#include <algorithm>
#include <cmath>

namespace truetake {
namespace {

constexpr size_t kMaxCoarsestPeakCount = 64;
constexpr size_t kOverviewPeakCount = 96;

WaveformLevel halveResolution(const WaveformLevel& level) {
  // An odd last peak has no neighbour and keeps this initial value.
  WaveformLevel result((level.size() + 1) / 2, level.back());
  for (size_t index = 0; index < level.size() / 2; ++index) {
    result[index] = std::max(level[2 * index], level[2 * index + 1]);
  }
  return result;
}

}  // namespace

WaveformLevel quantizePeaks(const std::vector<float>& bucketPeaks) {
  WaveformLevel level;
  for (const float peak : bucketPeaks) {
    level.push_back(static_cast<uint8_t>(std::lround(UINT8_MAX * std::min(peak, 1.0f))));
  }
  return level;
}

std::vector<WaveformLevel> createZoomLevels(WaveformLevel finestLevel) {
  std::vector<WaveformLevel> levels;
  levels.push_back(std::move(finestLevel));
  while (levels.back().size() > kMaxCoarsestPeakCount) levels.push_back(halveResolution(levels.back()));
  return levels;
}

std::vector<float> createOverviewPeaks(const std::vector<float>& bucketPeaks) {
  std::vector<float> overviewPeaks;
  for (size_t index = 0; index < kOverviewPeakCount; ++index) {
    const size_t startBucket = index * bucketPeaks.size() / kOverviewPeakCount;
    const size_t endBucket = std::max((index + 1) * bucketPeaks.size() / kOverviewPeakCount, startBucket + 1);
    const float peak = *std::max_element(bucketPeaks.data() + startBucket, bucketPeaks.data() + endBucket);
    overviewPeaks.push_back(std::min(peak, 1.0f));
  }
  return overviewPeaks;
}

}  // namespace truetake
