// Reads a beat once, in parallel chunks, and keeps only what tempo and key estimation need.
#pragma once

#include <vector>

#include "analysis/pitch-histogram.h"
#include "codec/pcm-reader.h"
#include "support/job.h"

namespace truetake {

struct BeatFeatures {
  std::vector<float> spectralFlux;
  double fluxHopMs = 0;
  std::vector<PitchHistogram> pitchHistograms;
};

BeatFeatures extractBeatFeatures(const PcmReader& reader, int threadCount, const Job& job);

}  // namespace truetake
