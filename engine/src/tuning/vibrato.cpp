#include "tuning/vibrato.h"

#include <algorithm>
#include <span>

#include "dsp/vector-math.h"
#include "dsp/windowed-sinc.h"
#include "tuning/pitch-swings.h"
#include "tuning/pitch-units.h"

namespace truetake {
namespace {

// Half a cycle lasts 62 to 125 ms at 8 to 4 Hz. The margin allows for uneven cycles.
constexpr size_t kMinSwingFrameCount = 5;
constexpr size_t kMaxSwingFrameCount = 15;
// An operatic vibrato spans three semitones.
constexpr float kMaxSwingCents = 320;
// A swing that is this many times wider than its neighbour includes a change of note.
constexpr float kMaxSwingRatio = 2;
// Two swings are an ornament: up to a neighbouring note and back.
constexpr size_t kMinSwingCount = 3;

// The filter's gain is 1/2 at these frequencies, and with this length it is flat from 4 to 8 Hz.
constexpr double kLowCutoffHz = 3;
constexpr double kHighCutoffHz = 9;
constexpr size_t kFilterRadiusFrames = 75;

// Slower movement than 3 semitones a second is drift within a note.
constexpr float kMinGlideCentsPerFrame = 3;

bool isVibratoSwing(const PitchSwing& swing) {
  const size_t frameCount = swing.endFrame - swing.startFrame;
  return frameCount >= kMinSwingFrameCount && frameCount <= kMaxSwingFrameCount &&
         swing.getExtentCents() <= kMaxSwingCents;
}

// Returns the number of leading swings that form one regular oscillation.
size_t countVibratoSwings(std::span<const PitchSwing> swings) {
  size_t count = 0;
  for (; count < swings.size() && isVibratoSwing(swings[count]); ++count) {
    if (count == 0) continue;
    const float ratio = swings[count].getExtentCents() / swings[count - 1].getExtentCents();
    if (ratio > kMaxSwingRatio || ratio < 1 / kMaxSwingRatio) break;
  }
  return count;
}

// Moves the frames of `swing` that lie within the range of vibratoSwing to the centre of that range.
void centerFrames(const PitchSwing& swing, const PitchSwing& vibratoSwing, std::vector<float>& frameCents) {
  const float centerCents = vibratoSwing.getMidpointCents();
  for (size_t frame = swing.startFrame; frame <= swing.endFrame; ++frame) {
    if (std::abs(frameCents[frame] - centerCents) <= 0.6f * vibratoSwing.getExtentCents())
      frameCents[frame] = centerCents;
  }
}

// Replaces the deviations along the glide that passes from frame - 1 to `frame` with a straight line.
void bridgeGlide(const std::vector<float>& frameCents, size_t frame, std::vector<float>& deviations) {
  const float direction = frameCents[frame] > frameCents[frame - 1] ? 1 : -1;
  const auto isGliding = [&](size_t index) {
    return direction * (frameCents[index + 1] - frameCents[index]) > kMinGlideCentsPerFrame;
  };
  const size_t lastFrame = frameCents.size() - 1;
  size_t start = frame - 1;
  size_t end = frame;
  while (start > 0 && isGliding(start - 1)) --start;
  while (end < lastFrame && isGliding(end)) ++end;

  for (size_t index = start + 1; index < end; ++index) {
    const float fraction = static_cast<float>(index - start) / static_cast<float>(end - start);
    deviations[index] = deviations[start] + fraction * (deviations[end] - deviations[start]);
  }
}

std::vector<float> createBandPassTaps() {
  const size_t tapCount = 2 * kFilterRadiusFrames + 1;
  std::vector<float> taps = createWindowedSinc(tapCount, kHighCutoffHz / kPitchFrameRateHz);
  const std::vector<float> lowTaps = createWindowedSinc(tapCount, kLowCutoffHz / kPitchFrameRateHz);
  for (size_t index = 0; index < tapCount; ++index) taps[index] -= lowTaps[index];
  return taps;
}

std::vector<float> filterVibratoBand(const std::vector<float>& deviations) {
  static const std::vector<float> taps = createBandPassTaps();
  // Padding with the mean keeps a note that is steadily sharp from looking like a step at each end.
  const float mean =
      std::accumulate(deviations.begin(), deviations.end(), 0.0f) / static_cast<float>(deviations.size());
  std::vector<float> padded(2 * kFilterRadiusFrames, mean);
  padded.insert(padded.begin() + kFilterRadiusFrames, deviations.begin(), deviations.end());

  std::vector<float> band(deviations.size());
  computeSlidingDotProducts(padded.data(), taps, band);
  return band;
}

}  // namespace

std::vector<float> removeVibrato(const std::vector<float>& frameCents) {
  const std::vector<PitchSwing> swings = findPitchSwings(frameCents);
  std::vector<float> centerCents = frameCents;
  for (size_t first = 0; first < swings.size();) {
    const size_t end = first + countVibratoSwings(std::span(swings).subspan(first));
    if (end - first >= kMinSwingCount) {
      for (size_t index = first; index < end; ++index)
        centerFrames(swings[index], swings[index], centerCents);
      // The swings into and out of the oscillation overshoot its centre by as much as it does.
      if (first > 0) centerFrames(swings[first - 1], swings[first], centerCents);
      if (end < swings.size()) centerFrames(swings[end], swings[end - 1], centerCents);
    }
    first = std::max(end, first + 1);
  }
  return centerCents;
}

std::vector<float> extractVibrato(const std::vector<float>& frameCents,
                                  const std::vector<float>& targetCents) {
  std::vector<float> deviations(frameCents.size());
  for (size_t frame = 0; frame < frameCents.size(); ++frame)
    deviations[frame] = frameCents[frame] - targetCents[frame];
  for (size_t frame = 1; frame < frameCents.size(); ++frame) {
    if (targetCents[frame] != targetCents[frame - 1]) bridgeGlide(frameCents, frame, deviations);
  }
  return filterVibratoBand(deviations);
}

}  // namespace truetake
