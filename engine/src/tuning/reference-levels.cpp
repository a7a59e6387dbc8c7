#include "tuning/reference-levels.h"

#include <algorithm>
#include <limits>
#include <span>

#include "dsp/units.h"

namespace truetake {
namespace {

// 0.5 dB a second carries the level of a phrase across the pauses around it.
constexpr float kDecayDbPerFrame = 0.005f;

// A window of 800 ms holds a phrase, sung or rapped, if 350 ms of it are clearly periodic. Reverberation
// is shorter than that, and a beat is less periodic.
constexpr size_t kWindowRadiusFrames = 40;
constexpr size_t kWindowStepFrames = 5;
constexpr int kMinPeriodicFrameCount = 35;
// A phrase lowers the reference to this much above its own peak, so that a quiet verse is tuned too.
constexpr float kPhraseHeadroomDb = 10;
// No singer has a wider range in one take. A steady sound below it is mains hum.
constexpr float kDynamicRangeDb = 45;

float getVoiceLevelDb(const CandidateFrame& frame) {
  return isClearlyPeriodic(frame) ? frame.levelDb : static_cast<float>(kSilenceDb);
}

// Returns the highest reference that each frame may have, which is infinite outside phrases.
std::vector<float> computeCeilingsDb(const std::vector<float>& levelsDb) {
  const auto takePeak = std::max_element(levelsDb.begin(), levelsDb.end());
  const auto isPeriodic = [&](float levelDb) { return levelDb > *takePeak - kDynamicRangeDb; };

  std::vector<float> ceilingsDb(levelsDb.size(), std::numeric_limits<float>::infinity());
  for (size_t center = 0; center < levelsDb.size(); center += kWindowStepFrames) {
    const size_t start = center - std::min(center, kWindowRadiusFrames);
    const size_t end = std::min(center + kWindowRadiusFrames, levelsDb.size());
    const std::span window(&levelsDb[start], end - start);
    if (std::count_if(window.begin(), window.end(), isPeriodic) < kMinPeriodicFrameCount) continue;
    const float ceilingDb = *std::max_element(window.begin(), window.end()) + kPhraseHeadroomDb;
    for (size_t frame = start; frame < end; ++frame) {
      ceilingsDb[frame] = std::min(ceilingsDb[frame], ceilingDb);
    }
  }
  return ceilingsDb;
}

}  // namespace

std::vector<float> computeReferenceLevelsDb(const std::vector<CandidateFrame>& frames) {
  std::vector<float> levelsDb(frames.size());
  std::transform(frames.begin(), frames.end(), levelsDb.begin(), getVoiceLevelDb);
  const std::vector<float> ceilingsDb = computeCeilingsDb(levelsDb);

  std::vector<float> referenceLevelsDb(frames.size(), kSilenceDb);
  // A peak follower runs in each direction, and the higher of the two counts.
  for (const bool isReversed : {false, true}) {
    float peakDb = kSilenceDb;
    for (size_t step = 0; step < frames.size(); ++step) {
      const size_t frame = isReversed ? frames.size() - 1 - step : step;
      peakDb = std::min(std::max(peakDb - kDecayDbPerFrame, levelsDb[frame]), ceilingsDb[frame]);
      referenceLevelsDb[frame] = std::max(referenceLevelsDb[frame], peakDb);
    }
  }
  return referenceLevelsDb;
}

}  // namespace truetake
