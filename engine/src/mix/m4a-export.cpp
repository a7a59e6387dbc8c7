#include "mix/m4a-export.h"

#include "codec/read-back.h"
#include "dsp/units.h"
#include "dsp/vector-math.h"
#include "mix/range-renderer.h"

namespace truetake {
namespace {

constexpr int kBitsPerSecond = 192000;
// Encoding raises the peaks of most music by less than this. Without it, every limited mix needs two passes.
constexpr double kFirstPassHeadroomDb = 1;
// For the second and the third pass, how much further than the measured excess the ceiling falls. Each
// encoding overshoots differently, and the third is not checked, so its margin is wide.
constexpr std::array kRetryMarginsDb = {0.7, 1.5};
// The number of passes is unknown at the start, so each takes this share of the progress that remains.
constexpr double kPassProgressShare = 0.6;
constexpr double kEncodeProgressShare = 0.9 * kPassProgressShare;

// Returns the sample peak before encoding, in dBFS.
double encodeMix(const MixGraph& graph, const std::string& path, const Platform& platform, const Job& job) {
  const auto encoder =
      platform.systemCodec->createAacEncoder(path, {graph.sampleRate, kMixChannelCount}, kBitsPerSecond);
  float peak = 0;
  renderRange(graph, {0, graph.frameCount}, [&](int64_t startFrame, const float* frames, size_t frameCount) {
    job.reportProgress(static_cast<double>(startFrame) / static_cast<double>(graph.frameCount));
    peak = std::max(peak, findPeakMagnitude(frames, kMixChannelCount * frameCount));
    encoder->appendFrames(frames, frameCount);
  });
  encoder->finishFile();
  return convertGainToDb(peak);
}

}  // namespace

void exportM4a(MixGraph graph, const std::string& path, const Platform& platform, const Job& job) {
  graph.ceilingDb -= kFirstPassHeadroomDb;
  Job remainingJob = job;
  for (const double marginDb : kRetryMarginsDb) {
    const double mixPeakDb =
        encodeMix(graph, path, platform, remainingJob.createStage(0, kEncodeProgressShare));
    const Job readBackJob = remainingJob.createStage(kEncodeProgressShare, kPassProgressShare);
    const double excessDb =
        convertGainToDb(readBackFile(path, platform, readBackJob).peak) - kOutputCeilingDb;
    if (excessDb <= 0) return;
    // Relative to the mix's peak, which is below the ceiling if the limiter never acted.
    graph.ceilingDb = mixPeakDb - excessDb - marginDb;
    remainingJob = remainingJob.createStage(kPassProgressShare, 1);
  }
  encodeMix(graph, path, platform, remainingJob);
}

}  // namespace truetake
