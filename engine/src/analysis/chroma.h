// The weight of each of the 12 pitch classes in a passage, whatever its reference tuning.
#pragma once

#include "analysis/pitch-histogram.h"

namespace truetake {

// Index 0 is C.
using Chroma = std::array<double, kPitchClassCount>;

struct ReferenceTuning {
  // How far the music is from A4 at 440 Hz, from −0.5 to 0.5.
  double offsetSemitones = 0;
  // 1 if every peak lies on a semitone of that tuning, and near 0 if the peaks lie anywhere.
  double concentration = 0;
};

ReferenceTuning estimateReferenceTuning(std::span<const PitchHistogram> histograms);

Chroma computeChroma(std::span<const PitchHistogram> histograms, double offsetSemitones);

// Pearson's correlation with `profile` transposed up to `tonic`, or 0 if `chroma` is flat.
double correlateChroma(const Chroma& chroma, const Chroma& profile, size_t tonic);

}  // namespace truetake
