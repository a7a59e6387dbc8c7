#include "tuning/vibrato-center.h"

#include <algorithm>
#include <cmath>
#include <span>

namespace truetake {
namespace {

// A smaller reversal is jitter, not a turning point.
constexpr float kMinReversalCents = 8;
// Half a cycle lasts 62 to 125 ms at 8 to 4 Hz. The margin allows for uneven cycles.
constexpr size_t kMinSwingFrameCount = 5;
constexpr size_t kMaxSwingFrameCount = 15;
// An operatic vibrato spans three semitones.
constexpr float kMaxSwingCents = 320;
// A swing that is this many times wider than its neighbour includes a change of note.
constexpr float kMaxSwingRatio = 1.6f;
// Two swings are an ornament: up to a neighbouring note and back.
constexpr size_t kMinSwingCount = 3;

// One rise or fall: half a cycle of vibrato, or the glide between two notes.
struct Swing {
  size_t startFrame;
  size_t endFrame;
  float centerCents;
  float extentCents;
};

// Each swing starts at the frame where the previous one ends.
std::vector<Swing> findSwings(const std::vector<float>& frameCents) {
  std::vector<Swing> swings;
  size_t startFrame = 0;
  const auto endSwing = [&](size_t endFrame) {
    const float startCents = frameCents[startFrame];
    const float endCents = frameCents[endFrame];
    swings.push_back({startFrame, endFrame, (startCents + endCents) / 2, std::abs(endCents - startCents)});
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

bool isVibratoSwing(const Swing& swing) {
  const size_t frameCount = swing.endFrame - swing.startFrame;
  return frameCount >= kMinSwingFrameCount && frameCount <= kMaxSwingFrameCount &&
         swing.extentCents <= kMaxSwingCents;
}

// Returns the number of leading swings that form one regular oscillation.
size_t countVibratoSwings(std::span<const Swing> swings) {
  size_t count = 0;
  for (; count < swings.size() && isVibratoSwing(swings[count]); ++count) {
    const float ratio = count > 0 ? swings[count].extentCents / swings[count - 1].extentCents : 1;
    if (ratio > kMaxSwingRatio || ratio < 1 / kMaxSwingRatio) break;
  }
  return count;
}

}  // namespace

std::vector<float> removeVibrato(const std::vector<float>& frameCents) {
  std::vector<float> melodyCents = frameCents;
  // Moves the frames of `swing` that an oscillation like vibratoSwing can reach to its centre.
  const auto centerFrames = [&](const Swing& swing, const Swing& vibratoSwing) {
    const float reachCents = kMaxSwingRatio * vibratoSwing.extentCents / 2;
    for (size_t frame = swing.startFrame; frame <= swing.endFrame; ++frame) {
      if (std::abs(frameCents[frame] - vibratoSwing.centerCents) <= reachCents) {
        melodyCents[frame] = vibratoSwing.centerCents;
      }
    }
  };

  // The segment's edges cut the first and last swings short, so their centres are not the vibrato's.
  const std::vector<Swing> swings = findSwings(frameCents);
  const size_t lastIndex = swings.size() - 1;
  for (size_t first = 1; first < lastIndex;) {
    const size_t end = first + countVibratoSwings({&swings[first], lastIndex - first});
    if (end - first >= kMinSwingCount) {
      // The swings into and out of the oscillation overshoot its centre by as much as it does.
      centerFrames(swings[first - 1], swings[first]);
      centerFrames(swings[end], swings[end - 1]);
      for (size_t index = first; index < end; ++index) centerFrames(swings[index], swings[index]);
    }
    first = std::max(end, first + 1);
  }
  return melodyCents;
}

}  // namespace truetake
