// Reads a graph block by block from a song position, around a loop if there is one.
#pragma once

#include <optional>

#include "mix/source-mixer.h"

namespace truetake {

struct Playhead {
  int64_t songFrame = 0;
  // Must not be empty. A playhead that reaches its end from before it continues at its start.
  std::optional<FrameRange> loop;

  bool isLooping() const { return loop && songFrame < loop->endFrame; }
  void advanceFrames(int64_t frameCount);
};

// Everything that the reverb and the master bus need for one block.
struct BusBlock {
  SourceBlock sources;
  // For each frame, the gain of the vocal and that of its reverb.
  MonoBlock dryGains = {};
  MonoBlock wetGains = {};

  // Makes this block start as `outgoing` and end as itself.
  void crossfadeFrom(const BusBlock& outgoing);
};

struct SongCursor {
  MixGraph graph;
  Playhead playhead;

  // Advances the playhead.
  BusBlock readBlock();
};

}  // namespace truetake
