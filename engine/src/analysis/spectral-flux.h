// Spectral flux: how much the spectrum rises from one short window to the next. It peaks at each onset.
#pragma once

#include <span>

namespace truetake {

// 46 ms and 12 ms at the analysis rate of about 11 kHz.
constexpr size_t kFluxWindowSampleCount = 512;
constexpr size_t kFluxHopSampleCount = 128;
// The flux peaks as an onset enters the window, this many hops before the onset reaches its centre.
constexpr double kFluxLeadHopCount = 0.7;

// flux[i] is for the window centred on samples[i × kFluxHopSampleCount]. It reads up to one window beyond
// both ends.
void computeSpectralFlux(const float* samples, std::span<float> flux);

}  // namespace truetake
