#include "dsp/low-band-reader.h"

#include "dsp/vector-math.h"
#include "dsp/windowed-sinc.h"

namespace truetake {
namespace {

// Filter length in cycles of the cutoff frequency. The stop band then begins at twice the cutoff.
constexpr double kFilterCycleCount = 2;
// A damaged float file can hold any value. Within this limit, a product of two energies stays finite.
constexpr float kMaxMagnitude = 1e6f;

}  // namespace

LowBandReader::LowBandReader(const PcmReader& source, double approximateRateHz, double cutoffHz)
    : source_(source) {
  const int sourceRate = source.getFormat().sampleRate;
  const double cutoff = std::min(cutoffHz / sourceRate, 0.5);
  factor_ = std::max(1, static_cast<int>(std::lround(sourceRate / approximateRateHz)));
  tapCount_ = 2 * static_cast<size_t>(kFilterCycleCount / cutoff / 2) + 1;

  const std::vector<float> taps = createWindowedSinc(tapCount_, cutoff);
  phaseTaps_.resize(static_cast<size_t>(factor_));
  for (size_t index = 0; index < tapCount_; ++index)
    phaseTaps_[index % phaseTaps_.size()].push_back(taps[index]);
}

std::vector<float> LowBandReader::readSamples(int64_t startIndex, size_t sampleCount) const {
  const size_t phaseCount = phaseTaps_.size();
  std::vector<float> phaseInput(sampleCount + phaseTaps_[0].size());
  std::vector<float> input(phaseInput.size() * phaseCount);
  source_.readMonoFrames(startIndex * factor_ - static_cast<int64_t>(tapCount_ / 2), input.data(),
                         input.size());

  std::vector<float> phaseOutput(sampleCount);
  std::vector<float> samples(sampleCount);
  for (size_t phase = 0; phase < phaseCount; ++phase) {
    for (size_t index = 0; index < phaseInput.size(); ++index)
      phaseInput[index] = input[index * phaseCount + phase];
    computeSlidingDotProducts(phaseInput.data(), phaseTaps_[phase], phaseOutput);
    for (size_t index = 0; index < sampleCount; ++index) samples[index] += phaseOutput[index];
  }
  for (float& sample : samples) sample = std::min(std::max(sample, -kMaxMagnitude), kMaxMagnitude);
  return samples;
}

}  // namespace truetake
