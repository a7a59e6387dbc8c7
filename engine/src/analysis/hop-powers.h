// The power of a filtered file over time, read in one pass.
#pragma once

#include <vector>

#include "codec/pcm-reader.h"
#include "dsp/biquad.h"
#include "dsp/frame-range.h"
#include "support/job.h"

namespace truetake {

// Returns the mean square, over all channels, of each whole hop in `range` after `filters` in series.
std::vector<double> measureHopPowers(const PcmReader& reader, FrameRange range, int64_t hopFrameCount,
                                     const std::vector<BiquadDesign>& filters, const Job& job);

}  // namespace truetake
