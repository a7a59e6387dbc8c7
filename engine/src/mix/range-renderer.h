// Renders part of a mix as it sounds in playback from 0:00, so that threads can export separate parts.
#pragma once

#include <functional>

#include "mix/mix-block.h"
#include "mix/mix-graph.h"

namespace truetake {

// Receives consecutive runs of interleaved stereo frames.
using MixConsumer = std::function<void(int64_t startFrame, const float* frames, size_t frameCount)>;

// range.startFrame must be a multiple of kMixBlockFrameCount, which aligns the limiter's cells.
void renderRange(const MixGraph& graph, FrameRange range, const MixConsumer& consumeFrames);

}  // namespace truetake
