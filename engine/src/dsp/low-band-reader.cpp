#include "dsp/low-band-reader.h"

#include "dsp/vector-math.h"
#include "dsp/windowed-sinc.h"

namespace truetake {
namespace {

// Filter length in cycles of the cutoff frequency. The stop band then begins at twice the cutoff.
constexpr double kFilterCycleCount = 2;

}  // namespace

LowBandReader::LowBandReader(const PcmReader& source, double approximateRateHz, double cutoffHz)
    : source_(source) {
  const int sourceRate = source.getFormat().sampleRate;
  const double cutoff = std::min(cutoffHz / sourceRate, 0.5);
  factor_ = std::max(1, static_cast<int>(std::lround(sourceRate / approximateRateHz)));
  taps_ = createWindowedSinc(2 * static_cast<size_t>(kFilterCycleCount / cutoff / 2) + 1, cutoff);
}

std::vector<float> LowBandReader::readSamples(int64_t startIndex, size_t sampleCount) const {
  const auto stride = static_cast<size_t>(factor_);
  std::vector<float> input(sampleCount * stride + taps_.size());
  source_.readMonoFrames(startIndex * factor_ - std::ssize(taps_) / 2, input.data(), input.size());

  std::vector<float> samples(sampleCount);
  for (size_t index = 0; index < sampleCount; ++index) {
    samples[index] = computeDotProduct(&input[index * stride], taps_.data(), taps_.size());
  }
  return samples;
}

}  // namespace truetake
