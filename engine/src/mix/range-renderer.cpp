#include "mix/range-renderer.h"

#include <algorithm>

#include "mix/mix-renderer.h"

namespace truetake {
namespace {

constexpr int64_t kBufferFrameCount = 32 * kMixBlockFrameCount;
// Rendered before the range and discarded. In these 3 s, the effect of any earlier audio on the reverb and
// the limiter decays by 130 dB, far below one 16-bit step.
constexpr int64_t kWarmUpFrameCount = 9 * kBufferFrameCount;

}  // namespace

void renderRange(const MixGraph& graph, FrameRange range, const MixConsumer& consumeFrames) {
  MixRenderer renderer(graph, std::max<int64_t>(0, range.startFrame - kWarmUpFrameCount));
  std::vector<float> frames(kMixChannelCount * kBufferFrameCount);
  while (renderer.getSongFrame() < range.endFrame) {
    const int64_t startFrame = renderer.getSongFrame();
    const bool isWarmUp = startFrame < range.startFrame;
    const int64_t remainingFrameCount = (isWarmUp ? range.startFrame : range.endFrame) - startFrame;
    const auto frameCount = static_cast<size_t>(std::min(kBufferFrameCount, remainingFrameCount));
    renderer.renderFrames(frames.data(), frameCount);
    if (!isWarmUp) consumeFrames(startFrame, frames.data(), frameCount);
  }
}

}  // namespace truetake
