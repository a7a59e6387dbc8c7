#include "playback/click-track.h"

#include <algorithm>
#include <cmath>
#include <numbers>

#include "dsp/units.h"
#include "mix/mix-block.h"

namespace truetake {
namespace {

struct ClickTone {
  double frequencyHz;
  double amplitude;
};

constexpr ClickTone kPlainTone = {1000, 0.5};
constexpr ClickTone kAccentedTone = {1500, 0.7};

}  // namespace

void addClicks(const std::vector<Click>& clicks, int sampleRate, FrameRange playbackRange, float* frames) {
  const int64_t clickFrameCount = convertMsToFrames(kClickDurationMs, sampleRate);
  for (const Click& click : clicks) {
    const ClickTone tone = click.isAccented ? kAccentedTone : kPlainTone;
    const int64_t endFrame = std::min(click.playbackFrame + clickFrameCount, playbackRange.endFrame);
    for (int64_t frame = std::max(click.playbackFrame, playbackRange.startFrame); frame < endFrame; ++frame) {
      const double elapsedMs = convertFramesToMs(frame - click.playbackFrame, sampleRate);
      const double envelope = tone.amplitude * std::pow(1 - elapsedMs / kClickDurationMs, 2);
      const double wave = std::sin(2 * std::numbers::pi * tone.frequencyHz * elapsedMs / 1000);
      float* samples = frames + kMixChannelCount * (frame - playbackRange.startFrame);
      // The mix is ducked by the envelope, so the sum cannot clip.
      for (int channel = 0; channel < kMixChannelCount; ++channel) {
        samples[channel] = static_cast<float>((1 - envelope) * samples[channel] + envelope * wave);
      }
    }
  }
}

}  // namespace truetake
