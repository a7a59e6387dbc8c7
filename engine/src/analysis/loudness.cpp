#include "analysis/loudness.h"

#include <numeric>
#include <span>

#include "analysis/hop-powers.h"
#include "dsp/units.h"

namespace truetake {
namespace {

// The K-weighting. At 48 kHz these designs give the standard's coefficients.
constexpr BiquadDesign kHighShelf = {
    .frequencyHz = 1681.974, .quality = 0.707175, .lowGain = 1, .bandGain = 1.258721, .highGain = 1.584865};
constexpr BiquadDesign kHighPass = {.frequencyHz = 38.1355, .quality = 0.500327, .highGain = 1.004995};

// Blocks of 400 ms that overlap by 75 %.
constexpr double kHopMs = 100;
constexpr int64_t kHopsPerBlock = 4;
constexpr double kLoudnessOffsetDb = -0.691;
constexpr double kAbsoluteGateLufs = -70;
constexpr double kRelativeGateLu = -10;
constexpr int kPlayedChannelCount = 2;

double computeMean(std::span<const double> values) {
  return std::accumulate(values.begin(), values.end(), 0.0) / static_cast<double>(values.size());
}

double convertPowerToLufs(double channelPower) {
  return kLoudnessOffsetDb + convertGainToDb(std::sqrt(kPlayedChannelCount * channelPower));
}

void applyGate(std::vector<double>& blockPowers, double gateLufs) {
  std::erase_if(blockPowers, [&](double power) { return convertPowerToLufs(power) <= gateLufs; });
}

}  // namespace

std::optional<double> measureLoudness(const PcmReader& reader, FrameRange range, const Job& job) {
  // A range shorter than a block, such as a one-word ad-lib, is measured as one block.
  const int64_t hopFrameCount = std::min(convertMsToFrames(kHopMs, reader.getFormat().sampleRate),
                                         range.getFrameCount() / kHopsPerBlock);
  if (hopFrameCount <= 0) return std::nullopt;
  const std::vector<double> hopPowers =
      measureHopPowers(reader, range, hopFrameCount, {kHighShelf, kHighPass}, job);

  std::vector<double> blockPowers;
  for (size_t hop = 0; hop + kHopsPerBlock <= hopPowers.size(); ++hop)
    blockPowers.push_back(computeMean({&hopPowers[hop], kHopsPerBlock}));
  applyGate(blockPowers, kAbsoluteGateLufs);
  if (blockPowers.empty()) return std::nullopt;
  applyGate(blockPowers, convertPowerToLufs(computeMean(blockPowers)) + kRelativeGateLu);
  return convertPowerToLufs(computeMean(blockPowers));
}

}  // namespace truetake
