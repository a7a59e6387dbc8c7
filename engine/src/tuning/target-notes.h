// Chooses the scale note that each frame is tuned to.
#pragma once

#include <vector>

#include "tuning/tune-settings.h"

namespace truetake {

// Returns the nearest scale note of each frame, in cents, except that a brief or slight crossing of the
// midpoint between two notes does not change the note.
std::vector<float> selectTargetNotes(const std::vector<float>& frameCents, PitchClassSet scaleNotes);

}  // namespace truetake
