#include "tuning/overlap-add.h"

#include <algorithm>
#include <span>

#include "dsp/smoothstep.h"
#include "support/parallel.h"
#include "tuning/fractional-delay.h"
#include "tuning/pitch-units.h"

namespace truetake {
namespace {

// A block and its raw samples fit a core's cache.
constexpr int64_t kBlockSampleCount = 16384;
// The share of the time between two pulses that a bright voice's crossfade takes. A longer one averages
// away breath noise, and a shorter one roughens the timbre.
constexpr float kPulseFadeShare = 0.6f;
// On real voices, a slightly early fade changes the harmonics-to-noise ratio less than a centred one.
constexpr float kPulseFadeCenter = 0.43f;

// `phase` runs from 0 at one grain to 1 at the next. A bright voice fades between its pulses, which keeps
// its formants. A sinusoid fades linearly, the only curve that adds no harmonics to it.
float computeFadeGain(float phase, float brightness) {
  const float pulseGain = computeSmoothstep(0.5f + (phase - kPulseFadeCenter) * (1 / kPulseFadeShare));
  return phase + brightness * (pulseGain - phase);
}

// Renders `output`, which starts at sample startIndex and lies between the two grains. `raw` points at
// the same sample of the take, and `incoming` is a work buffer.
void crossfadeGrains(Grain from, Grain to, int64_t startIndex, const float* raw, std::span<float> output,
                     std::vector<float>& incoming) {
  incoming.resize(output.size());
  readDelayedSamples(raw, from.delay, output);
  readDelayedSamples(raw, to.delay, incoming);

  const auto phaseStep = static_cast<float>(1 / (to.position - from.position));
  const float startPhase = static_cast<float>(static_cast<double>(startIndex) - from.position) * phaseStep;
  for (int index = 0; index < static_cast<int>(output.size()); ++index) {
    const float gain = computeFadeGain(startPhase + static_cast<float>(index) * phaseStep, from.brightness);
    output[index] += gain * (incoming[index] - output[index]);
  }
}

std::vector<float> renderBlock(const PcmReader& take, const std::vector<Grain>& grains, int64_t blockStart,
                               int64_t blockEnd) {
  // No delay exceeds the longest period.
  const auto margin = static_cast<int64_t>(take.getFormat().sampleRate / kMinPitchHz + kDelayTapCount);
  std::vector<float> raw(static_cast<size_t>(blockEnd - blockStart + 2 * margin));
  take.readMonoFrames(blockStart - margin, raw.data(), raw.size());
  std::vector<float> output(raw.begin() + margin, raw.end() - margin);

  const auto getFirstSample = [&](const Grain& grain) {
    return std::clamp(static_cast<int64_t>(std::ceil(grain.position)), blockStart, blockEnd);
  };
  auto grain = std::partition_point(grains.begin(), grains.end(),
                                    [&](const Grain& other) { return getFirstSample(other) == blockStart; });
  if (grain != grains.begin()) --grain;

  std::vector<float> incoming;
  for (; grains.end() - grain > 1 && getFirstSample(*grain) < blockEnd; ++grain) {
    const int64_t start = getFirstSample(grain[0]);
    const int64_t end = getFirstSample(grain[1]);
    if (end <= start || (grain[0].delay == 0 && grain[1].delay == 0)) continue;
    const int64_t offset = start - blockStart;
    crossfadeGrains(grain[0], grain[1], start, raw.data() + margin + offset,
                    {output.data() + offset, static_cast<size_t>(end - start)}, incoming);
  }
  return output;
}

}  // namespace

void renderGrains(const PcmReader& take, const std::vector<Grain>& grains, WavWriter& writer, int threadCount,
                  const Job& job) {
  const auto blockCount =
      static_cast<size_t>((take.getFrameCount() + kBlockSampleCount - 1) / kBlockSampleCount);
  runInParallel(blockCount, threadCount, [&](size_t blockIndex, int) {
    job.reportProgress(static_cast<double>(blockIndex) / static_cast<double>(blockCount));
    const int64_t blockStart = static_cast<int64_t>(blockIndex) * kBlockSampleCount;
    const int64_t blockEnd = std::min(blockStart + kBlockSampleCount, take.getFrameCount());
    const std::vector<float> output = renderBlock(take, grains, blockStart, blockEnd);
    writer.writeFrames(blockStart, output.data(), output.size());
  });
}

}  // namespace truetake
