// The part of the pitch that Keep vibrato leaves uncorrected.
#pragma once

#include <vector>

namespace truetake {

// Returns the 4 to 8 Hz band of each frame's deviation from its target note, in cents.
std::vector<float> extractVibrato(const std::vector<float>& frameCents,
                                  const std::vector<float>& targetCents);

}  // namespace truetake
