#include "mix/mix-renderer.h"

#include <algorithm>
#include <utility>

namespace truetake {

MixRenderer::MixRenderer(MixGraph graph, int64_t startFrame, std::optional<FrameRange> loop)
    : cursor_{std::move(graph), {startFrame, loop}},
      reverb_(cursor_.graph.sampleRate),
      limiter_(cursor_.graph.sampleRate, cursor_.graph.ceilingDb) {
  // The first block only fills the limiter's look-ahead.
  renderNextBlock();
  renderNextBlock();
}

void MixRenderer::renderFrames(float* frames, size_t frameCount) {
  while (frameCount > 0) {
    const size_t copyCount = std::min(frameCount, kMixBlockFrameCount - outputIndex_);
    for (size_t index = 0; index < copyCount; ++index) {
      frames[2 * index] = outputBlock_[0][outputIndex_ + index];
      frames[2 * index + 1] = outputBlock_[1][outputIndex_ + index];
    }
    frames += kMixChannelCount * copyCount;
    frameCount -= copyCount;
    outputIndex_ += copyCount;
    outputPlayhead_.advanceFrames(static_cast<int64_t>(copyCount));
    if (outputIndex_ == kMixBlockFrameCount) renderNextBlock();
  }
}

int64_t MixRenderer::getSongFrame() const {
  return outputPlayhead_.songFrame;
}

void MixRenderer::setGraph(MixGraph graph) {
  beginChange();
  cursor_.graph = std::move(graph);
}

void MixRenderer::setLoop(std::optional<FrameRange> loop) {
  beginChange();
  cursor_.playhead.loop = loop;
}

void MixRenderer::seekToFrame(int64_t songFrame) {
  beginChange();
  cursor_.playhead.songFrame = songFrame;
}

void MixRenderer::beginChange() {
  if (!outgoingCursor_) outgoingCursor_ = cursor_;
}

StereoBlock MixRenderer::mixNextBlock() {
  BusBlock buses = cursor_.readBlock();
  if (outgoingCursor_) {
    buses.crossfadeFrom(outgoingCursor_->readBlock());
    outgoingCursor_.reset();
  }
  const auto& [beat, vocal] = buses.sources;
  const StereoBlock reverberation = reverb_.processBlock(vocal);
  StereoBlock mix;
  for (size_t channel = 0; channel < kMixChannelCount; ++channel) {
    for (size_t index = 0; index < kMixBlockFrameCount; ++index) {
      mix[channel][index] = beat[channel][index] + buses.dryGains[index] * vocal[channel][index] +
                            buses.wetGains[index] * reverberation[channel][index];
    }
  }
  return mix;
}

void MixRenderer::renderNextBlock() {
  outputPlayhead_ = std::exchange(limiterPlayhead_, cursor_.playhead);
  outputBlock_ = limiter_.processBlock(mixNextBlock());
  outputIndex_ = 0;
}

}  // namespace truetake
