// Analysis, stage 3: finds each glottal cycle of a voiced segment and measures its exact period.
#pragma once

#include <vector>

#include "codec/pcm-reader.h"
#include "support/job.h"
#include "tuning/voiced-segment.h"

namespace truetake {

// Follows segment.frameCents, the tracker's approximate pitch. Positions increase, and end before
// limitFrame, the first frame of the next segment.
std::vector<PitchMark> findPitchMarks(const PcmReader& take, const VoicedSegment& segment, size_t limitFrame,
                                      const Job& job);

}  // namespace truetake
