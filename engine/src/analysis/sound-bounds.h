// Finds where the voice starts and ends in a take. The app trims takes to it, so in doubt it keeps audio.
#pragma once

#include <optional>

#include "codec/pcm-reader.h"
#include "dsp/frame-range.h"
#include "support/job.h"

namespace truetake {

// Returns nothing if the take holds only silence, quiet steady noise or isolated clicks.
std::optional<FrameRange> findSoundBounds(const PcmReader& reader, const Job& job);

}  // namespace truetake
