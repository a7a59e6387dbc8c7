// The weight of each of the 12 pitch classes in a passage, whatever its reference tuning.
#pragma once

#include "analysis/pitch-histogram.h"

namespace truetake {

// Index 0 is C.
using Chroma = std::array<double, kPitchClassCount>;

// Returns how far the music is tuned from A4 at 440 Hz, from −0.5 to 0.5 semitones.
double estimateTuningOffset(std::span<const PitchHistogram> histograms);

Chroma computeChroma(std::span<const PitchHistogram> histograms, double tuningOffset);

// Pearson's correlation with `profile` transposed up to `tonic`, or 0 if `chroma` is flat.
double correlateChroma(const Chroma& chroma, const Chroma& profile, size_t tonic);

}  // namespace truetake
