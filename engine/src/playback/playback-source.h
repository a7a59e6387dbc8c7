// Renders a PlaybackPlan block by block, takes live changes, and maps time heard back to a song position.
#pragma once

#include <atomic>
#include <deque>
#include <mutex>

#include "mix/mix-renderer.h"
#include "playback/playback-plan.h"

namespace truetake {

struct SongPosition {
  double positionMs = 0;
  // Set if the position is at or past the end of the mix, and no loop will bring it back.
  std::optional<double> passedEndMs = std::nullopt;
};

class PlaybackSource {
 public:
  using Block = std::array<float, kMixChannelCount * kMixBlockFrameCount>;

  explicit PlaybackSource(const PlaybackPlan& plan);

  // Render thread. Returns interleaved frames. Once a read has failed, the mix is silent.
  Block renderBlock();

  // The remaining methods are for the transport, and never wait for a file.
  void setGraph(MixGraph graph);
  void setLoop(std::optional<FrameRange> loop);
  void seekToPosition(double positionMs);
  // heardMs counts from the start of playback. Until a seek is heard, the result is its target.
  SongPosition findPosition(double heardMs);
  bool hasReadFailed() const { return hasReadFailed_; }

 private:
  // The state at the start of one rendered block.
  struct Marker {
    int64_t playbackFrame;
    Playhead playhead;
    int64_t mixFrameCount;
  };

  // Applies the pending changes and returns the playhead of the next block.
  Playhead beginBlock();

  const int sampleRate_;
  const std::vector<Click> clicks_;
  std::atomic<bool> hasReadFailed_ = false;

  // Render thread only.
  std::optional<MixRenderer> renderer_;
  int64_t playbackFrame_ = 0;
  int64_t seekArrivalFrame_ = 0;

  // Guards the members below it.
  std::mutex mutex_;
  std::optional<MixGraph> pendingGraph_;
  std::optional<int64_t> pendingSeekFrame_;
  bool isLoopPending_ = false;
  std::optional<FrameRange> loop_;
  int64_t mixFrameCount_;
  std::deque<Marker> markers_;
  SongPosition position_;
};

}  // namespace truetake
