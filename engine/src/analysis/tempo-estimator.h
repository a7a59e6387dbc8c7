// Finds the tempo whose metrical levels best match the autocorrelation of the onsets.
#pragma once

#include <optional>

#include "analysis/onset-envelope.h"

namespace truetake {

constexpr double kMsPerMinute = 60000;

// Returns beats per minute, or nothing if the onsets have no pulse.
std::optional<double> estimateTempo(const TimeSeries& onsets);

}  // namespace truetake
