#include "mix/song-cursor.h"

#include "dsp/units.h"
#include "mix/fade-curve.h"

namespace truetake {
namespace {

// `fade` is in block indices and may reach outside the block.
void crossfadeBlock(const MonoBlock& outgoing, MonoBlock& incoming, FrameRange fade) {
  for (size_t index = 0; index < kMixBlockFrameCount; ++index) {
    incoming[index] =
        std::lerp(outgoing[index], incoming[index], getFadeInGain(fade, static_cast<int64_t>(index)));
  }
}

void crossfadeSources(const SourceBlock& outgoing, SourceBlock& incoming, FrameRange fade) {
  for (size_t channel = 0; channel < kMixChannelCount; ++channel) {
    crossfadeBlock(outgoing.beat[channel], incoming.beat[channel], fade);
    crossfadeBlock(outgoing.vocal[channel], incoming.vocal[channel], fade);
  }
}

// Like addSources, with the loop's last frames crossfaded into those that precede its start. The seam is
// then continuous, and each pass keeps the attack of its first beat.
void addLoopedSources(const MixGraph& graph, FrameRange range, FrameRange loop, SourceBlock& block,
                      size_t blockOffset) {
  const int64_t loopFrameCount = loop.getFrameCount();
  const int64_t fadeFrameCount = std::min(convertMsToFrames(kEdgeFadeMs, graph.sampleRate), loopFrameCount);
  if (range.endFrame <= loop.endFrame - fadeFrameCount) return addSources(graph, range, block, blockOffset);

  SourceBlock outgoing = block;
  addSources(graph, range, outgoing, blockOffset);
  addSources(graph, {range.startFrame - loopFrameCount, range.endFrame - loopFrameCount}, block, blockOffset);
  const int64_t seamIndex = static_cast<int64_t>(blockOffset) + loop.endFrame - range.startFrame;
  crossfadeSources(outgoing, block, {seamIndex - fadeFrameCount, seamIndex});
}

void writeVocalGains(const MixGraph& graph, FrameRange range, BusBlock& block, size_t blockOffset) {
  const FrameRange fade{graph.vocalEndFrame - convertMsToFrames(kEdgeFadeMs, graph.sampleRate),
                        graph.vocalEndFrame};
  size_t index = blockOffset;
  for (int64_t frame = range.startFrame; frame < range.endFrame; ++frame, ++index) {
    block.dryGains[index] = graph.vocalGain * getFadeOutGain(fade, frame);
    block.wetGains[index] = graph.reverbAmount * block.dryGains[index];
  }
}

}  // namespace

void Playhead::advanceFrames(int64_t frameCount) {
  const bool wasLooping = isLooping();
  songFrame += frameCount;
  if (wasLooping && songFrame >= loop->endFrame)
    songFrame = loop->startFrame + (songFrame - loop->endFrame) % loop->getFrameCount();
}

void BusBlock::crossfadeFrom(const BusBlock& outgoing) {
  const FrameRange fade{0, kMixBlockFrameCount};
  crossfadeSources(outgoing.sources, sources, fade);
  crossfadeBlock(outgoing.dryGains, dryGains, fade);
  crossfadeBlock(outgoing.wetGains, wetGains, fade);
}

BusBlock SongCursor::readBlock() {
  BusBlock block;
  for (size_t offset = 0; offset < kMixBlockFrameCount;) {
    FrameRange range{playhead.songFrame,
                     playhead.songFrame + static_cast<int64_t>(kMixBlockFrameCount - offset)};
    if (playhead.isLooping()) {
      range.endFrame = std::min(range.endFrame, playhead.loop->endFrame);
      addLoopedSources(graph, range, *playhead.loop, block.sources, offset);
    } else {
      addSources(graph, range, block.sources, offset);
    }
    writeVocalGains(graph, range, block, offset);
    playhead.advanceFrames(range.getFrameCount());
    offset += static_cast<size_t>(range.getFrameCount());
  }
  return block;
}

}  // namespace truetake
