// How loudly the singer sings around each frame. A sound far below that level is not the voice, even if it
// is periodic: it is the room's reverberation, or the beat leaking from the headphones.
#pragma once

#include <vector>

#include "tuning/pitch-candidates.h"

namespace truetake {

std::vector<float> computeReferenceLevelsDb(const std::vector<CandidateFrame>& frames);

}  // namespace truetake
