// Renders a graph for playback and for export: sources, vocal reverb, then the limiter.
#pragma once

#include <optional>

#include "mix/limiter.h"
#include "mix/reverb.h"
#include "mix/song-cursor.h"

namespace truetake {

// It reads files, so it runs on a worker thread, never the audio thread, and on one thread at a time.
class MixRenderer {
 public:
  // startFrame may be negative or past the end, where the mix is silent. `loop` must not be empty.
  MixRenderer(MixGraph graph, int64_t startFrame, std::optional<FrameRange> loop = std::nullopt);

  // Writes interleaved stereo frames. The output does not depend on how it is divided into calls.
  void renderFrames(float* frames, size_t frameCount);
  // The song frame of the next frame that renderFrames writes.
  int64_t getSongFrame() const;

  // Each change reaches the output, and getSongFrame, within 2 × kMixBlockFrameCount frames, and is
  // crossfaded over one more block. The new graph must have the same sample rate.
  void setGraph(MixGraph graph);
  void setLoop(std::optional<FrameRange> loop);
  void seekToFrame(int64_t songFrame);

 private:
  void beginChange();
  StereoBlock mixNextBlock();
  void renderNextBlock();

  // One block ahead of outputBlock_, which removes the limiter's delay.
  SongCursor cursor_;
  // What played before the pending changes.
  std::optional<SongCursor> outgoingCursor_;
  Reverb reverb_;
  Limiter limiter_;
  // The start of the block that the limiter holds.
  Playhead limiterPlayhead_;
  StereoBlock outputBlock_ = {};
  // Both refer to the next frame of outputBlock_.
  size_t outputIndex_ = 0;
  Playhead outputPlayhead_;
};

}  // namespace truetake
