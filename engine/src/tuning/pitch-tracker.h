// Analysis, stage 2: chooses each frame's voicing and candidate, looking at the whole take.
#pragma once

#include <vector>

#include "tuning/pitch-candidates.h"
#include "tuning/voiced-segment.h"

namespace truetake {

// Returns the runs of voiced frames in order, without marks.
std::vector<VoicedSegment> trackPitch(const std::vector<CandidateFrame>& frames);

}  // namespace truetake
