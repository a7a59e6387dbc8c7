// Runs the stages of analysis. The result depends on the take alone, not on any tune setting.
#pragma once

#include <vector>

#include "codec/pcm-reader.h"
#include "support/job.h"
#include "tuning/voiced-segment.h"

namespace truetake {

// Returns the take's voiced segments in order.
std::vector<VoicedSegment> analyzePitch(const PcmReader& take, int threadCount, const Job& job);

}  // namespace truetake
