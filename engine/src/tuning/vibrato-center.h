// The pitch without its vibrato, from which Keep vibrato chooses the target notes. A band-stop filter
// would ring around every leap and so choose notes that were never sung; this follows turning points.
#pragma once

#include <vector>

namespace truetake {

// Replaces each regular oscillation of 4 to 8 Hz with its centre.
std::vector<float> removeVibrato(const std::vector<float>& frameCents);

}  // namespace truetake
