// Places the beats of a known tempo on the onsets. The grid stays rigid through syncopation and breaks, and
// shifts only where many onsets agree that the music has moved.
#pragma once

#include "analysis/onset-envelope.h"

namespace truetake {

// Returns increasing times from the start of the file up to durationMs.
std::vector<double> trackBeats(const TimeSeries& onsets, double periodMs, double durationMs);

}  // namespace truetake
