// Ranks the 24 major and minor keys by how well their profiles match the pitch classes of the music.
#pragma once

#include <vector>

#include "analysis/pitch-histogram.h"

namespace truetake {

struct KeyCandidate {
  // 0 is C.
  size_t tonic = 0;
  bool isMinor = false;
  double probability = 0;
};

// Returns every key, the most probable first.
std::vector<KeyCandidate> rankKeys(std::span<const PitchHistogram> histograms);

}  // namespace truetake
