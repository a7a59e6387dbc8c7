#include "tuning/vibrato-band.h"

#include <algorithm>
#include <functional>

#include "dsp/median.h"
#include "dsp/vector-math.h"
#include "dsp/windowed-sinc.h"
#include "tuning/pitch-units.h"

namespace truetake {
namespace {

// The filter's gain is 1/2 at these frequencies. With this length it is flat from 4 to 8 Hz.
constexpr double kLowCutoffHz = 3;
constexpr double kHighCutoffHz = 9.5;
constexpr size_t kFilterRadiusFrames = 75;
// Averaging cycles into frames and interpolating back loses 4 % of a vibrato at 6 Hz.
constexpr float kMakeUpGain = 1.04f;

// Slower movement than 3 semitones a second is drift within a note.
constexpr float kMinGlideCentsPerFrame = 3;
// Half a cycle at 4 Hz, in which any vibrato moves by at least its amplitude.
constexpr size_t kHalfCycleFrameCount = 13;

// Replaces the deviations along the glide that passes from frame - 1 to `frame` with a straight line, so
// that the jump of the target note does not reach the filter.
void bridgeGlide(const std::vector<float>& frameCents, size_t frame, std::vector<float>& deviations) {
  const float direction = frameCents[frame] > frameCents[frame - 1] ? 1 : -1;
  const auto isGliding = [&](size_t index) {
    return direction * (frameCents[index + 1] - frameCents[index]) > kMinGlideCentsPerFrame;
  };
  size_t start = frame - 1;
  size_t end = frame;
  while (start > 0 && isGliding(start - 1)) --start;
  while (end + 1 < frameCents.size() && isGliding(end)) ++end;

  for (size_t index = start + 1; index < end; ++index) {
    const float fraction = static_cast<float>(index - start) / static_cast<float>(end - start);
    deviations[index] = deviations[start] + fraction * (deviations[end] - deviations[start]);
  }
}

std::vector<float> createBandPassTaps() {
  const size_t tapCount = 2 * kFilterRadiusFrames + 1;
  std::vector<float> taps = createWindowedSinc(tapCount, kHighCutoffHz / kPitchFrameRateHz);
  const std::vector<float> lowTaps = createWindowedSinc(tapCount, kLowCutoffHz / kPitchFrameRateHz);
  for (size_t index = 0; index < tapCount; ++index) {
    taps[index] = kMakeUpGain * (taps[index] - lowTaps[index]);
  }
  return taps;
}

std::vector<float> applyBandPass(const std::vector<float>& deviations) {
  static const std::vector<float> taps = createBandPassTaps();
  // Padding with the median keeps a note that is steadily sharp from looking like a step at each end.
  std::vector<float> padded(2 * kFilterRadiusFrames, computeMedian(deviations));
  padded.insert(padded.begin() + kFilterRadiusFrames, deviations.begin(), deviations.end());

  std::vector<float> band(deviations.size());
  computeSlidingDotProducts(padded.data(), taps, band);
  return band;
}

// The filter rings around any sudden change, which would add a wobble to the straight note beside it.
// So the band may not exceed the movement sung in the half cycle before a frame, nor in the one after.
void suppressRinging(const std::vector<float>& deviations, std::vector<float>& band) {
  const size_t span = std::min(kHalfCycleFrameCount, deviations.size() - 1);
  // Element i covers the frames from i to i + span.
  std::vector<float> rangesCents(deviations.size() - span);
  for (size_t frame = 0; frame < rangesCents.size(); ++frame) {
    const auto [minimum, maximum] = std::minmax_element(&deviations[frame], &deviations[frame] + span + 1);
    rangesCents[frame] = *maximum - *minimum;
  }
  for (size_t frame = 0; frame < band.size(); ++frame) {
    const float rangeBefore = rangesCents[frame - std::min(frame, span)];
    const float rangeAfter = rangesCents[std::min(frame, rangesCents.size() - 1)];
    const float limitCents = std::min(rangeBefore, rangeAfter);
    band[frame] = std::clamp(band[frame], -limitCents, limitCents);
  }
}

}  // namespace

std::vector<float> extractVibrato(const std::vector<float>& frameCents,
                                  const std::vector<float>& targetCents) {
  std::vector<float> deviations(frameCents.size());
  std::transform(frameCents.begin(), frameCents.end(), targetCents.begin(), deviations.begin(), std::minus());
  for (size_t frame = 1; frame < frameCents.size(); ++frame) {
    if (targetCents[frame] != targetCents[frame - 1]) bridgeGlide(frameCents, frame, deviations);
  }
  std::vector<float> band = applyBandPass(deviations);
  suppressRinging(deviations, band);
  return band;
}

}  // namespace truetake
