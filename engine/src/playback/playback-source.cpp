#include "playback/playback-source.h"

#include "dsp/units.h"
#include "mix/fade-curve.h"
#include "support/engine-error.h"

namespace truetake {
namespace {

// How long MixRenderer takes to apply a change.
constexpr int64_t kChangeDelayFrameCount = 2 * kMixBlockFrameCount;

void applyFadeIn(PlaybackSource::Block& block, int sampleRate) {
  const FrameRange fade = {
      0, std::min<int64_t>(convertMsToFrames(kEdgeFadeMs, sampleRate), kMixBlockFrameCount)};
  for (size_t index = 0; index < block.size(); ++index) {
    block[index] *= getFadeInGain(fade, static_cast<int64_t>(index) / kMixChannelCount);
  }
}

}  // namespace

PlaybackSource::PlaybackSource(const PlaybackPlan& plan)
    : sampleRate_(plan.graph.sampleRate),
      clicks_(plan.clicks),
      renderer_(std::in_place, plan.graph, plan.startFrame, plan.loop),
      loop_(plan.loop),
      mixFrameCount_(plan.graph.frameCount),
      position_{convertFramesToMs(plan.startFrame, sampleRate_)} {}

PlaybackSource::Block PlaybackSource::renderBlock() {
  const Playhead playhead = beginBlock();
  Block block;
  try {
    renderer_->renderFrames(block.data(), kMixBlockFrameCount);
  } catch (const EngineError&) {
    // A take goes on without its beat, so the timeline has to go on too.
    hasReadFailed_ = true;
    renderer_.emplace(MixGraph{.sampleRate = sampleRate_}, playhead.songFrame, playhead.loop);
    renderer_->renderFrames(block.data(), kMixBlockFrameCount);
  }
  // Playback from 0:00 is left as the export has it.
  if (playbackFrame_ == 0 && playhead.songFrame > 0) applyFadeIn(block, sampleRate_);

  const FrameRange playbackRange = {playbackFrame_, playbackFrame_ + int64_t{kMixBlockFrameCount}};
  addClicks(clicks_, sampleRate_, playbackRange, block.data());
  playbackFrame_ = playbackRange.endFrame;
  return block;
}

Playhead PlaybackSource::beginBlock() {
  const std::lock_guard lock(mutex_);
  if (pendingGraph_) renderer_->setGraph(std::move(*pendingGraph_));
  if (isLoopPending_) renderer_->setLoop(loop_);
  if (pendingSeekFrame_) {
    renderer_->seekToFrame(*pendingSeekFrame_);
    seekArrivalFrame_ = playbackFrame_ + kChangeDelayFrameCount;
  }
  pendingGraph_.reset();
  isLoopPending_ = false;
  pendingSeekFrame_.reset();

  const Playhead playhead = {renderer_->getSongFrame(), loop_};
  if (playbackFrame_ >= seekArrivalFrame_) markers_.push_back({playbackFrame_, playhead, mixFrameCount_});
  return playhead;
}

void PlaybackSource::setGraph(MixGraph graph) {
  if (graph.sampleRate != sampleRate_) {
    throw EngineError(ErrorCode::InvalidArgument, "graph.sampleRate is ", graph.sampleRate,
                      "; expected that of the running playback, ", sampleRate_);
  }
  const std::lock_guard lock(mutex_);
  mixFrameCount_ = graph.frameCount;
  pendingGraph_ = std::move(graph);
}

void PlaybackSource::setLoop(std::optional<FrameRange> loop) {
  const std::lock_guard lock(mutex_);
  loop_ = loop;
  isLoopPending_ = true;
}

void PlaybackSource::seekToPosition(double positionMs) {
  const std::lock_guard lock(mutex_);
  pendingSeekFrame_ = convertMsToFrames(positionMs, sampleRate_);
  markers_.clear();
  position_ = {positionMs};
}

SongPosition PlaybackSource::findPosition(double heardMs) {
  const int64_t heardFrame = convertMsToFrames(heardMs, sampleRate_);
  const std::lock_guard lock(mutex_);
  while (markers_.size() > 1 && markers_[1].playbackFrame <= heardFrame) markers_.pop_front();
  if (markers_.empty() || markers_.front().playbackFrame > heardFrame) return position_;

  auto [playbackFrame, playhead, mixFrameCount] = markers_.front();
  playhead.advanceFrames(heardFrame - playbackFrame);
  position_ = {convertFramesToMs(playhead.songFrame, sampleRate_)};
  if (!playhead.isLooping() && playhead.songFrame >= mixFrameCount) {
    position_.passedEndMs = convertFramesToMs(mixFrameCount, sampleRate_);
  }
  return position_;
}

}  // namespace truetake
