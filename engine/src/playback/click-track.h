// The clicks of the pre-roll and of calibration.
#pragma once

#include <cstdint>
#include <vector>

#include "mix/mix-graph.h"

namespace truetake {

constexpr double kClickDurationMs = 25;

struct Click {
  // Counted from the start of playback, so a loop does not repeat the click.
  int64_t playbackFrame = 0;
  bool isAccented = false;
};

// Mixes the clicks into interleaved stereo `frames`, which cover playbackRange.
void addClicks(const std::vector<Click>& clicks, int sampleRate, FrameRange playbackRange, float* frames);

}  // namespace truetake
