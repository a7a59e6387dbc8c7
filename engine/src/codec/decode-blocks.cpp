#include "codec/decode-blocks.h"

#include <algorithm>
#include <vector>

#include "support/engine-error.h"

namespace truetake {
namespace {

// A stereo block fits the second-level cache and is still an efficient size for a write.
constexpr size_t kBlockFrameCount = 16 * 1024;
// Without a declared length, progress approaches 1 and reaches one half after this much audio.
constexpr double kHalfProgressSeconds = 90;

double estimateProgress(const AudioDecoder& decoder, double frameCount) {
  const auto estimatedFrameCount = static_cast<double>(decoder.getEstimatedFrameCount());
  if (estimatedFrameCount > 0) return std::min(frameCount / estimatedFrameCount, 1.0);
  return frameCount / (frameCount + kHalfProgressSeconds * decoder.getFormat().sampleRate);
}

}  // namespace

void decodeBlocks(AudioDecoder& decoder, const Job& job, const BlockConsumer& consumeBlock) {
  std::vector<float> frames(kBlockFrameCount * static_cast<size_t>(decoder.getFormat().channelCount));
  int64_t totalFrameCount = 0;
  while (const size_t frameCount = decoder.readFrames(frames.data(), kBlockFrameCount)) {
    consumeBlock(frames.data(), frameCount);
    totalFrameCount += static_cast<int64_t>(frameCount);
    job.reportProgress(estimateProgress(decoder, static_cast<double>(totalFrameCount)));
  }
  if (totalFrameCount == 0) throw EngineError(ErrorCode::DecodeFailed, "frameCount is 0; expected audio");
  job.reportProgress(1);
}

}  // namespace truetake
