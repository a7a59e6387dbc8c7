// The middle of the singer's range around each frame. It settles the octave where the waveform alone
// cannot, as over traffic rumble or a leaking bass note, or in a growl, whose cycles alternate.
#pragma once

#include <vector>

#include "tuning/pitch-candidates.h"

namespace truetake {

std::vector<float> computeRangeCentersCents(const std::vector<CandidateFrame>& frames,
                                            const std::vector<float>& referenceLevelsDb);

}  // namespace truetake
