// The musical settings of renderTune.
#pragma once

#include <bitset>

#include "support/argument.h"

namespace truetake {

// Bit 0 is C, and bit 11 is B.
using PitchClassSet = std::bitset<12>;

struct TuneSettings {
  PitchClassSet scaleNotes;
  // From 0 to 1.
  double strength;
  double speedMs;
  bool keepVibrato;
};

// Reads { key, scale, strength, speedMs, keepVibrato }.
TuneSettings parseTuneSettings(const Argument& settings);

}  // namespace truetake
