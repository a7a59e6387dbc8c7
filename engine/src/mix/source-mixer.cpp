#include "mix/source-mixer.h"

#include <algorithm>

#include "mix/fade-curve.h"

namespace truetake {
namespace {

void addBeat(const MixGraph& graph, FrameRange range, StereoBlock& block, size_t blockOffset) {
  const auto frameCount = static_cast<size_t>(range.getFrameCount());
  std::array<float, kMixChannelCount * kMixBlockFrameCount> frames;
  graph.beatReader->readFrames(range.startFrame, frames.data(), frameCount);
  const bool isStereo = graph.beatReader->getFormat().channelCount == 2;
  const float gain = graph.beatGain;
  for (size_t index = 0; index < frameCount; ++index) {
    block[0][blockOffset + index] += gain * (isStereo ? frames[2 * index] : frames[index]);
    block[1][blockOffset + index] += gain * (isStereo ? frames[2 * index + 1] : frames[index]);
  }
}

// `frames` holds the song frames of `range`.
void applyFades(const MixSegment& segment, FrameRange range, float* frames) {
  for (int64_t frame = range.startFrame; frame < std::min(range.endFrame, segment.fadeIn.endFrame); ++frame) {
    frames[frame - range.startFrame] *=
        compensateCrossfadeGain(getFadeInGain(segment.fadeIn, frame), segment.fadeInCorrelation);
  }
  for (int64_t frame = std::max(range.startFrame, segment.fadeOut.startFrame); frame < range.endFrame;
       ++frame) {
    frames[frame - range.startFrame] *=
        compensateCrossfadeGain(getFadeOutGain(segment.fadeOut, frame), segment.fadeOutCorrelation);
  }
}

void addSegment(const MixSegment& segment, FrameRange range, StereoBlock& block, size_t blockOffset) {
  const FrameRange audibleRange{std::max(range.startFrame, segment.fadeIn.startFrame),
                                std::min(range.endFrame, segment.fadeOut.endFrame)};
  if (audibleRange.getFrameCount() <= 0) return;
  const auto frameCount = static_cast<size_t>(audibleRange.getFrameCount());
  MonoBlock frames;
  segment.reader->readMonoFrames(audibleRange.startFrame - segment.fileStartFrame, frames.data(), frameCount);
  applyFades(segment, audibleRange, frames.data());

  const size_t startIndex = blockOffset + static_cast<size_t>(audibleRange.startFrame - range.startFrame);
  for (size_t index = 0; index < frameCount; ++index) {
    block[0][startIndex + index] += segment.leftGain * frames[index];
    block[1][startIndex + index] += segment.rightGain * frames[index];
  }
}

}  // namespace

void addSources(const MixGraph& graph, FrameRange range, SourceBlock& block, size_t blockOffset) {
  if (graph.beatReader) addBeat(graph, range, block.beat, blockOffset);
  for (const MixSegment& segment : graph.segments) addSegment(segment, range, block.vocal, blockOffset);
}

}  // namespace truetake
