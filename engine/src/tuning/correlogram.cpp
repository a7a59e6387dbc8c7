#include "tuning/correlogram.h"

#include <numeric>

#include "dsp/vector-math.h"
#include "tuning/pitch-units.h"

namespace truetake {
namespace {

// A block lasts one frame, and a frame's window is the block on either side of its centre.
constexpr size_t kBlocksPerWindow = 2;
// The energy of a window of 16-bit rounding noise. It makes the correlation of silence 0.
constexpr float kEnergyFloor = 1e-8f;

// Reads samples minus their moving average over the longest period, which removes DC and rumble
// without delaying the voice.
std::vector<float> readWithoutRumble(const LowBandReader& reader, int64_t startIndex, size_t sampleCount) {
  const auto radius = static_cast<size_t>(reader.getSampleRate() / kMinPitchHz / 2);
  const std::vector<float> input =
      reader.readSamples(startIndex - static_cast<int64_t>(radius), sampleCount + 2 * radius + 1);
  const double scale = 1 / static_cast<double>(2 * radius + 1);
  double sum = std::accumulate(input.data(), input.data() + 2 * radius + 1, 0.0);

  std::vector<float> samples(sampleCount);
  for (size_t index = 0; index < sampleCount; ++index) {
    samples[index] = input[index + radius] - static_cast<float>(sum * scale);
    sum += static_cast<double>(input[index + 2 * radius + 1]) - input[index];
  }
  return samples;
}

}  // namespace

Correlogram::Correlogram(const LowBandReader& reader, size_t firstFrame, size_t frameCount)
    : lagCount_(static_cast<size_t>(reader.getSampleRate() / kMinPitchHz) + 2) {
  const size_t blockCount = frameCount + kBlocksPerWindow - 1;
  const auto getBlockStart = [&](size_t block) {
    const double frame = static_cast<double>(firstFrame + block) - kBlocksPerWindow / 2.0;
    return std::llround(frame * getSamplesPerPitchFrame(reader.getSampleRate()));
  };
  const int64_t startIndex = getBlockStart(0) - static_cast<int64_t>(lagCount_);
  for (size_t block = 0; block <= blockCount; ++block) {
    blockStarts_.push_back(static_cast<size_t>(getBlockStart(block) - startIndex));
  }
  const std::vector<float> samples = readWithoutRumble(reader, startIndex, blockStarts_.back() + lagCount_);

  cumulativeEnergy_.resize(samples.size() + 1);
  for (size_t index = 0; index < samples.size(); ++index) {
    cumulativeEnergy_[index + 1] = cumulativeEnergy_[index] + samples[index] * samples[index];
  }

  // The two factors lie half a lag to either side, so that every lag measures the same instant.
  blockProducts_.resize(blockCount * lagCount_);
  for (size_t block = 0; block < blockCount; ++block) {
    const size_t length = blockStarts_[block + 1] - blockStarts_[block];
    for (size_t lag = 0; lag < lagCount_; ++lag) {
      const float* earlier = &samples[blockStarts_[block] - lag / 2];
      blockProducts_[block * lagCount_ + lag] = computeDotProduct(earlier, earlier + lag, length);
    }
  }
}

std::vector<float> Correlogram::computeCorrelations(size_t frameOffset) const {
  const size_t start = blockStarts_[frameOffset];
  const size_t length = blockStarts_[frameOffset + kBlocksPerWindow] - start;
  const auto getEnergy = [&](size_t index) {
    return static_cast<float>(cumulativeEnergy_[index + length] - cumulativeEnergy_[index]) + kEnergyFloor;
  };

  std::vector<float> correlations(lagCount_);
  for (size_t block = frameOffset; block < frameOffset + kBlocksPerWindow; ++block) {
    for (size_t lag = 0; lag < lagCount_; ++lag) correlations[lag] += blockProducts_[block * lagCount_ + lag];
  }
  for (size_t lag = 0; lag < lagCount_; ++lag) {
    const size_t earlierStart = start - lag / 2;
    correlations[lag] /= std::sqrt(getEnergy(earlierStart) * getEnergy(earlierStart + lag));
  }
  return correlations;
}

float Correlogram::computePower(size_t frameOffset) const {
  const size_t start = blockStarts_[frameOffset];
  const size_t end = blockStarts_[frameOffset + kBlocksPerWindow];
  return static_cast<float>(cumulativeEnergy_[end] - cumulativeEnergy_[start]) /
         static_cast<float>(end - start);
}

}  // namespace truetake
