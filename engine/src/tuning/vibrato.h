// Separates vibrato, the 4 to 8 Hz band of the pitch, from the melody. A change of note has energy in that
// band too, so a filter alone would ring around it and add a wobble that was never sung.
#pragma once

#include <vector>

namespace truetake {

// Returns the pitch with each sustained oscillation replaced by its centre, for choosing target notes.
std::vector<float> removeVibrato(const std::vector<float>& frameCents);

// Returns the 4 to 8 Hz band of each frame's deviation from its target note, in cents.
std::vector<float> extractVibrato(const std::vector<float>& frameCents,
                                  const std::vector<float>& targetCents);

}  // namespace truetake
