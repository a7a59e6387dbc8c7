// Reads the beat and sums the vocal segments. It has no state, so any song frame can be read at any time.
#pragma once

#include "mix/mix-block.h"
#include "mix/mix-graph.h"

namespace truetake {

struct SourceBlock {
  // With the beat's gain.
  StereoBlock beat = {};
  // With each segment's fades, gain and pan, but without the vocal's gain.
  StereoBlock vocal = {};
};

// Adds the song frames of `range` to `block`, from index blockOffset on. They must fit in the block.
void addSources(const MixGraph& graph, FrameRange range, SourceBlock& block, size_t blockOffset);

}  // namespace truetake
