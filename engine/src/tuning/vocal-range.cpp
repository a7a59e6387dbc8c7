#include "tuning/vocal-range.h"

#include <algorithm>

#include "dsp/median.h"

namespace truetake {
namespace {

// Only frames this close to the reference level are certain to be the voice.
constexpr float kMaxLevelDeficitDb = 16;
// The median spans 10 s of singing to either side, which is several phrases.
constexpr size_t kMedianRadiusFrames = 1000;
// It changes so slowly that one value a second is enough.
constexpr size_t kFramesPerMedian = 100;
// A3, between male and female voices, for a take without a clearly periodic frame.
constexpr float kDefaultCenterCents = 5700;

}  // namespace

std::vector<float> computeRangeCentersCents(const std::vector<CandidateFrame>& frames,
                                            const std::vector<float>& referenceLevelsDb) {
  std::vector<float> sungCents;
  std::vector<size_t> sungIndexByFrame;
  for (size_t frame = 0; frame < frames.size(); ++frame) {
    sungIndexByFrame.push_back(sungCents.size());
    const bool isLoud = referenceLevelsDb[frame] - frames[frame].levelDb < kMaxLevelDeficitDb;
    if (isLoud && isClearlyPeriodic(frames[frame])) sungCents.push_back(frames[frame].candidates[0].cents);
  }
  if (sungCents.empty()) return std::vector<float>(frames.size(), kDefaultCenterCents);

  std::vector<float> centersCents;
  for (size_t frame = 0; frame < frames.size(); frame += kFramesPerMedian) {
    const size_t sungIndex = sungIndexByFrame[frame];
    const float* first = sungCents.data() + (sungIndex - std::min(sungIndex, kMedianRadiusFrames));
    const float* last = sungCents.data() + std::min(sungIndex + kMedianRadiusFrames, sungCents.size());
    centersCents.resize(std::min(frame + kFramesPerMedian, frames.size()),
                        computeMedian(std::vector<float>(first, last)));
  }
  return centersCents;
}

}  // namespace truetake
