// Folds the tonal peaks of a spectrum into one octave, finely enough to show how the music is tuned.
#pragma once

#include <array>
#include <span>

namespace truetake {

constexpr size_t kPitchClassCount = 12;
constexpr size_t kBinsPerPitchClass = 10;
// 370 ms at the analysis rate of about 11 kHz: enough to separate the semitones of a bass line.
constexpr size_t kHistogramWindowSampleCount = 4096;
constexpr size_t kHistogramHopSampleCount = 2048;

// Bin 0 is C when A4 is 440 Hz.
using PitchHistogram = std::array<float, kPitchClassCount * kBinsPerPitchClass>;

// histograms[i] is for the window centred on samples[i × kHistogramHopSampleCount]. It reads half a window
// beyond both ends.
void computePitchHistograms(const float* samples, double sampleRate, std::span<PitchHistogram> histograms);

}  // namespace truetake
