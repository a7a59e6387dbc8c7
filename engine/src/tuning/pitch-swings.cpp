#include "tuning/pitch-swings.h"

namespace truetake {
namespace {

// A smaller reversal is jitter, not a turning point.
constexpr float kMinReversalCents = 8;

}  // namespace

std::vector<PitchSwing> findPitchSwings(const std::vector<float>& frameCents) {
  std::vector<PitchSwing> swings;
  size_t startFrame = 0;
  const auto endSwing = [&](size_t endFrame) {
    if (endFrame > startFrame)
      swings.push_back({startFrame, endFrame, frameCents[startFrame], frameCents[endFrame]});
    startFrame = endFrame;
  };

  // 1 while rising and -1 while falling.
  float direction = 1;
  size_t extremeFrame = 0;
  for (size_t frame = 1; frame < frameCents.size(); ++frame) {
    const float advanceCents = direction * (frameCents[frame] - frameCents[extremeFrame]);
    if (advanceCents < -kMinReversalCents) {
      endSwing(extremeFrame);
      direction = -direction;
      extremeFrame = frame;
    } else if (advanceCents > 0) {
      extremeFrame = frame;
    }
  }
  endSwing(frameCents.size() - 1);
  return swings;
}

}  // namespace truetake
