// Decides where each segment fades in and out.
#pragma once

#include <vector>

#include "mix/mix-graph.h"

namespace truetake {

// Takes segments whose fades are empty ranges at their edges. Limits each to its file and removes the empty
// ones. Where one ends and another starts, both get the same crossfade; any other edge fades inside its
// segment.
void assignSegmentFades(std::vector<MixSegment>& segments, int sampleRate);

}  // namespace truetake
