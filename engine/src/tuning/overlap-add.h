// Synthesis, stage 2: crossfades from each grain to the next (time-domain PSOLA).
#pragma once

#include <vector>

#include "codec/pcm-reader.h"
#include "codec/wav-writer.h"
#include "support/job.h"
#include "tuning/grain-schedule.h"

namespace truetake {

// Writes as many samples as the take has. Those that no delayed grain reaches are copied exactly.
void renderGrains(const PcmReader& take, const std::vector<Grain>& grains, WavWriter& writer, int threadCount,
                  const Job& job);

}  // namespace truetake
