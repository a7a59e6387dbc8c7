// Integrated loudness, as ITU-R BS.1770 defines it.
#pragma once

#include <optional>

#include "codec/pcm-reader.h"
#include "dsp/frame-range.h"
#include "support/job.h"

namespace truetake {

// Returns LUFS, or nothing for silence. A mono file counts in both channels, as the mix plays it.
std::optional<double> measureLoudness(const PcmReader& reader, FrameRange range, const Job& job);

}  // namespace truetake
