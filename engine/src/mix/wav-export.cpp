#include "mix/wav-export.h"

#include <algorithm>
#include <atomic>

#include "codec/wav-writer.h"
#include "mix/range-renderer.h"
#include "support/parallel.h"

namespace truetake {
namespace {

// About 45 s. The chunks do not depend on the thread count, so neither does the file.
constexpr int64_t kChunkFrameCount = 4096 * kMixBlockFrameCount;

}  // namespace

void exportWav(const MixGraph& graph, const std::string& path, int threadCount, const Job& job) {
  WavWriter writer(path, {graph.sampleRate, kMixChannelCount}, SampleFormat::Int16);
  std::atomic<size_t> writtenFrameCount = 0;
  const auto writeFrames = [&](int64_t startFrame, const float* frames, size_t frameCount) {
    writer.writeFrames(startFrame, frames, frameCount);
    job.reportProgress(static_cast<double>(writtenFrameCount += frameCount) /
                       static_cast<double>(graph.frameCount));
  };

  const auto chunkCount = static_cast<size_t>((graph.frameCount + kChunkFrameCount - 1) / kChunkFrameCount);
  runInParallel(chunkCount, threadCount, [&](size_t chunkIndex, int) {
    const int64_t startFrame = static_cast<int64_t>(chunkIndex) * kChunkFrameCount;
    renderRange(graph, {startFrame, std::min(startFrame + kChunkFrameCount, graph.frameCount)}, writeFrames);
  });
  writer.finishFile();
}

}  // namespace truetake
