#include "analysis/beat-features.h"

#include <algorithm>

#include "analysis/spectral-flux.h"
#include "dsp/low-band-reader.h"
#include "support/parallel.h"

namespace truetake {
namespace {

constexpr double kAnalysisRateHz = 11025;
// Nothing then aliases into the pitch histogram's band. Aliased hi-hats above it are still onsets.
constexpr double kCutoffHz = 4000;
// About 6 s.
constexpr size_t kChunkSampleCount = 32 * kHistogramHopSampleCount;
constexpr size_t kMarginSampleCount = kHistogramWindowSampleCount / 2;

// The number of hops that start within sampleCount samples.
size_t countHops(size_t sampleCount, size_t hopSampleCount) {
  return (sampleCount + hopSampleCount - 1) / hopSampleCount;
}

template <typename Feature>
std::span<Feature> getChunkFeatures(std::vector<Feature>& features, size_t chunkIndex,
                                    size_t hopSampleCount) {
  const size_t hopsPerChunk = kChunkSampleCount / hopSampleCount;
  const size_t startHop = chunkIndex * hopsPerChunk;
  return {features.data() + startHop, std::min(hopsPerChunk, features.size() - startHop)};
}

}  // namespace

BeatFeatures extractBeatFeatures(const PcmReader& reader, int threadCount, const Job& job) {
  const LowBandReader lowBand(reader, kAnalysisRateHz, kCutoffHz);
  const auto sampleCount = static_cast<size_t>(reader.getFrameCount() / lowBand.getDecimationFactor());
  BeatFeatures features{
      .spectralFlux = std::vector<float>(countHops(sampleCount, kFluxHopSampleCount)),
      .fluxHopMs = 1000 * kFluxHopSampleCount / lowBand.getSampleRate(),
      .pitchHistograms = std::vector<PitchHistogram>(countHops(sampleCount, kHistogramHopSampleCount)),
  };

  const size_t chunkCount = countHops(sampleCount, kChunkSampleCount);
  runInParallel(chunkCount, threadCount, [&](size_t chunkIndex, int) {
    job.reportProgress(static_cast<double>(chunkIndex) / static_cast<double>(chunkCount));
    const std::vector<float> samples = lowBand.readSamples(
        static_cast<int64_t>(chunkIndex * kChunkSampleCount) - int64_t{kMarginSampleCount},
        kChunkSampleCount + 2 * kMarginSampleCount);
    const float* chunk = &samples[kMarginSampleCount];
    computeSpectralFlux(chunk, getChunkFeatures(features.spectralFlux, chunkIndex, kFluxHopSampleCount));
    computePitchHistograms(chunk, lowBand.getSampleRate(),
                           getChunkFeatures(features.pitchHistograms, chunkIndex, kHistogramHopSampleCount));
  });
  return features;
}

}  // namespace truetake
