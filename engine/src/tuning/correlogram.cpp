#include "tuning/correlogram.h"

#include <numeric>

#include "dsp/vector-math.h"
#include "tuning/pitch-units.h"

namespace truetake {
namespace {

// A block lasts one frame. Three hold two periods of the lowest pitch, and still follow a fast glide.
constexpr size_t kBlocksPerWindow = 3;
// Below this lie DC, rumble and the bass of a beat. A lower voice keeps its period in its harmonics.
constexpr double kRumbleCutoffHz = 120;
// The energy of a window of 16-bit rounding noise. It makes the correlation of silence 0.
constexpr float kEnergyFloor = 1e-8f;
// The lags of a group are computed in one pass, against the same earlier window.
constexpr size_t kLagsPerGroup = 32;

// The earlier window starts half a lag before the frame's, so that every lag measures the same instant.
size_t getWindowAdvance(size_t firstLagOfGroup) {
  return (firstLagOfGroup + kLagsPerGroup / 2) / 2;
}

// Reads samples minus their moving average: a high-pass filter that does not delay the voice.
std::vector<float> readWithoutRumble(const LowBandReader& reader, int64_t startIndex, size_t sampleCount) {
  const auto radius = static_cast<size_t>(reader.getSampleRate() / kRumbleCutoffHz / 2);
  const size_t width = 2 * radius + 1;
  const std::vector<float> input =
      reader.readSamples(startIndex - static_cast<int64_t>(radius), sampleCount + width);
  const double scale = 1 / static_cast<double>(width);
  double sum = std::accumulate(input.data(), input.data() + width, 0.0);

  std::vector<float> samples(sampleCount);
  for (size_t index = 0; index < sampleCount; ++index) {
    samples[index] = input[index + radius] - static_cast<float>(sum * scale);
    sum += static_cast<double>(input[index + width]) - input[index];
  }
  return samples;
}

}  // namespace

Correlogram::Correlogram(const LowBandReader& reader, size_t firstFrame, size_t frameCount) {
  // Interpolating a peak at the longest period takes two further lags.
  const size_t maxLag = static_cast<size_t>(reader.getSampleRate() / kMinPitchHz) + 2;
  lagCount_ = (maxLag / kLagsPerGroup + 1) * kLagsPerGroup;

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

  blockProducts_.resize(blockCount * lagCount_);
  for (size_t block = 0; block < blockCount; ++block) {
    const size_t length = blockStarts_[block + 1] - blockStarts_[block];
    for (size_t firstLag = 0; firstLag < lagCount_; firstLag += kLagsPerGroup) {
      const float* earlier = &samples[blockStarts_[block] - getWindowAdvance(firstLag)];
      computeSlidingDotProducts(earlier + firstLag, {earlier, length},
                                {&blockProducts_[block * lagCount_ + firstLag], kLagsPerGroup});
    }
  }
}

std::vector<float> Correlogram::computeCorrelations(size_t frameOffset) const {
  std::vector<float> correlations(lagCount_);
  for (size_t block = frameOffset; block < frameOffset + kBlocksPerWindow; ++block) {
    for (size_t lag = 0; lag < lagCount_; ++lag) correlations[lag] += blockProducts_[block * lagCount_ + lag];
  }

  const size_t length = getWindowLength(frameOffset);
  for (size_t firstLag = 0; firstLag < lagCount_; firstLag += kLagsPerGroup) {
    const size_t earlierStart = blockStarts_[frameOffset] - getWindowAdvance(firstLag);
    const float earlierEnergy = getEnergy(earlierStart, length);
    for (size_t lag = firstLag; lag < firstLag + kLagsPerGroup; ++lag) {
      correlations[lag] /= std::sqrt(earlierEnergy * getEnergy(earlierStart + lag, length));
    }
  }
  return correlations;
}

float Correlogram::computeRms(size_t frameOffset) const {
  const size_t length = getWindowLength(frameOffset);
  return std::sqrt(getEnergy(blockStarts_[frameOffset], length) / static_cast<float>(length));
}

size_t Correlogram::getWindowLength(size_t frameOffset) const {
  return blockStarts_[frameOffset + kBlocksPerWindow] - blockStarts_[frameOffset];
}

float Correlogram::getEnergy(size_t startIndex, size_t length) const {
  return static_cast<float>(cumulativeEnergy_[startIndex + length] - cumulativeEnergy_[startIndex]) +
         kEnergyFloor;
}

}  // namespace truetake
