// The power spectrum of a Hann-windowed block of samples.
#pragma once

#include <memory>
#include <vector>

#include "dsp/simd.h"

struct PFFFT_Setup;

namespace truetake {

// For one thread at a time.
class PowerSpectrum {
 public:
  // sampleCount must be a power of two, at least 32.
  explicit PowerSpectrum(size_t sampleCount);

  // Returns sampleCount / 2 bins, valid until the next call. A full-scale sine has a power of 1. Bin 0 also
  // holds the power at the Nyquist frequency.
  const std::vector<float>& computePowers(const float* samples);

 private:
  std::unique_ptr<PFFFT_Setup, void (*)(PFFFT_Setup*)> setup_;
  std::vector<float> window_;
  // Vectors, for the alignment that PFFFT requires.
  std::vector<Float4> transform_;
  std::vector<float> powers_;
};

}  // namespace truetake
