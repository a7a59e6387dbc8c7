// What one playback, recording or run of clicks sends to the output. Frames are at the graph's sample rate.
#pragma once

#include <optional>
#include <vector>

#include "mix/mix-graph.h"
#include "playback/click-track.h"

namespace truetake {

struct PlaybackPlan {
  MixGraph graph;
  int64_t startFrame = 0;
  std::optional<FrameRange> loop = std::nullopt;
  std::vector<Click> clicks = {};
};

}  // namespace truetake
