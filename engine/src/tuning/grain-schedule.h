// Synthesis, stage 1: spaces the cycles of the raw take by their corrected periods.
#pragma once

#include <vector>

#include "tuning/voiced-segment.h"

namespace truetake {

// Around output sample `position`, the output is the raw take delayed by `delay` samples.
struct Grain {
  double position;
  float delay;
  // That of its mark. It shapes the crossfade to the next grain.
  float brightness;
};

// Appends the grains of a segment. Its first and last have no delay, which joins it to the raw audio.
void appendGrains(const std::vector<PitchMark>& marks, const std::vector<float>& correctionCents,
                  std::vector<Grain>& grains);

}  // namespace truetake
