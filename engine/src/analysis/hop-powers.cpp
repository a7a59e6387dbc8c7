#include "analysis/hop-powers.h"

#include "dsp/vector-math.h"

namespace truetake {

std::vector<double> measureHopPowers(const PcmReader& reader, FrameRange range, int64_t hopFrameCount,
                                     const std::vector<BiquadDesign>& filters, const Job& job) {
  const auto channelCount = static_cast<size_t>(reader.getFormat().channelCount);
  std::vector<Biquad> cascade;
  for (const BiquadDesign& design : filters) cascade.emplace_back(design, reader.getFormat().sampleRate);
  std::vector<std::vector<Biquad>> cascadesByChannel(channelCount, cascade);

  std::vector<float> samples(static_cast<size_t>(hopFrameCount));
  std::vector<float> frames(channelCount * samples.size());
  std::vector<double> powers(static_cast<size_t>(range.getFrameCount() / hopFrameCount));
  for (size_t hop = 0; hop < powers.size(); ++hop) {
    reader.readFrames(range.startFrame + static_cast<int64_t>(hop) * hopFrameCount, frames.data(),
                      samples.size());
    for (size_t channel = 0; channel < channelCount; ++channel) {
      for (size_t index = 0; index < samples.size(); ++index)
        samples[index] = frames[index * channelCount + channel];
      for (Biquad& filter : cascadesByChannel[channel]) filter.filterSamples(samples.data(), samples.size());
      powers[hop] += computeDotProduct(samples.data(), samples.data(), samples.size()) /
                     static_cast<double>(frames.size());
    }
    job.reportProgress(static_cast<double>(hop + 1) / static_cast<double>(powers.size()));
  }
  return powers;
}

}  // namespace truetake
