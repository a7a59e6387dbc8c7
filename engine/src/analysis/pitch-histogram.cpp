#include "analysis/pitch-histogram.h"

#include "dsp/power-spectrum.h"
#include "dsp/vector-math.h"

namespace truetake {
namespace {

// Above this range, most peaks are high harmonics that lie outside the key.
constexpr double kMinFrequencyHz = 40;
constexpr double kMaxFrequencyHz = 2000;
constexpr double kC0FrequencyHz = 16.3516;

// A peak counts by how far it exceeds this multiple of the mean of the bins around it, which drums and noise
// seldom do.
constexpr float kFloorFactor = 1.6f;
constexpr size_t kFloorRadiusBinCount = 12;
constexpr size_t kFloorBinCount = 2 * kFloorRadiusBinCount + 1;
// −80 dBFS. Rounding a pure tone to 16 bits leaves peaks below it.
constexpr float kMinPeakAmplitude = 1e-4f;

// The offset in bins of a sinusoid from the highest of three Hann-windowed bins.
float interpolatePeak(float below, float peak, float above) {
  return 2 * (above - below) / (below + 2 * peak + above);
}

PitchHistogram foldSpectralPeaks(const std::vector<float>& powers, double binWidthHz) {
  const size_t startBin = std::max(static_cast<size_t>(kMinFrequencyHz / binWidthHz), kFloorRadiusBinCount);
  const auto endBin = static_cast<size_t>(kMaxFrequencyHz / binWidthHz);
  std::vector<float> amplitudes(endBin + kFloorRadiusBinCount);
  for (size_t bin = 0; bin < amplitudes.size(); ++bin) amplitudes[bin] = std::sqrt(powers[bin]);
  const std::vector<float> floorTaps(kFloorBinCount, kFloorFactor / kFloorBinCount);
  std::vector<float> floors(endBin - startBin);
  computeSlidingDotProducts(&amplitudes[startBin - kFloorRadiusBinCount], floorTaps, floors);

  PitchHistogram histogram = {};
  for (size_t bin = startBin; bin < endBin; ++bin) {
    const float excess = amplitudes[bin] - floors[bin - startBin];
    if (excess < kMinPeakAmplitude || amplitudes[bin] <= std::max(amplitudes[bin - 1], amplitudes[bin + 1]))
      continue;
    const double peakBin =
        static_cast<double>(bin) + interpolatePeak(amplitudes[bin - 1], amplitudes[bin], amplitudes[bin + 1]);
    const double octave = std::log2(peakBin * binWidthHz / kC0FrequencyHz);
    // The cube root keeps a loud bass from hiding the chords.
    histogram[static_cast<size_t>(std::lround(octave * histogram.size())) % histogram.size()] +=
        std::cbrt(excess);
  }
  return histogram;
}

}  // namespace

void computePitchHistograms(const float* samples, double sampleRate, std::span<PitchHistogram> histograms) {
  PowerSpectrum spectrum(kHistogramWindowSampleCount);
  for (size_t hop = 0; hop < histograms.size(); ++hop) {
    const float* window = samples + hop * kHistogramHopSampleCount - kHistogramWindowSampleCount / 2;
    histograms[hop] =
        foldSpectralPeaks(spectrum.computePowers(window), sampleRate / kHistogramWindowSampleCount);
  }
}

}  // namespace truetake
