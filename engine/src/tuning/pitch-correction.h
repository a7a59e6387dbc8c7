// Applies the tune settings to the detected pitch.
#pragma once

#include <vector>

#include "tuning/tune-settings.h"
#include "tuning/voiced-segment.h"

namespace truetake {

// Returns the pitch shift of each mark in cents: (target - detected) × strength, smoothed with the time
// constant speedMs. It starts from 0, so a slow speed leaves the attack of a phrase as it was sung.
std::vector<float> computeCorrections(const VoicedSegment& segment, const TuneSettings& settings,
                                      int sampleRate);

}  // namespace truetake
