#include "codec/resampling-decoder.h"

#include <algorithm>
#include <numeric>

#include "codec/parallel-decoder.h"
#include "dsp/resampler.h"

namespace truetake {
namespace {

// Counted at the higher of the two rates, which bounds a chunk's input and output to about 1 MB each.
constexpr size_t kMinChunkFrameCount = 128 * 1024;
// Counted at the lower rate. It exceeds half the filter's length, so chunks join without a seam.
constexpr size_t kMinMarginFrameCount = 512;

struct Chunk {
  AudioFormat inputFormat;
  int outputRate;
  // The chunk's own frames between two margins, which are resampled too and then discarded.
  std::vector<float> input;
  size_t marginFrameCount;
};

// Runs on a worker thread.
void resampleChunk(const Chunk& chunk, std::vector<float>& output) {
  const auto [inputRate, channelCount] = chunk.inputFormat;
  Resampler resampler(inputRate, chunk.outputRate, channelCount, Resampler::Profile::FullBandwidth);
  resampler.resampleFrames(chunk.input.data(), chunk.input.size() / channelCount, output);
  resampler.flushFrames(output);
  const int64_t marginSampleCount = resampler.getOutputFrameCount(chunk.marginFrameCount) * channelCount;
  output.erase(output.end() - marginSampleCount, output.end());
  output.erase(output.begin(), output.begin() + marginSampleCount);
}

class ResamplingDecoder final : public ParallelDecoder {
 public:
  ResamplingDecoder(std::unique_ptr<AudioDecoder> source, int outputRate, int threadCount)
      : ParallelDecoder(threadCount),
        source_(std::move(source)),
        inputFormat_(source_->getFormat()),
        outputRate_(outputRate) {
    // Input and output frames coincide once in each period, so chunks and margins are whole periods.
    const int periodsPerSecond = std::gcd(inputFormat_.sampleRate, outputRate);
    const auto inputPeriod = static_cast<size_t>(inputFormat_.sampleRate / periodsPerSecond);
    const auto outputPeriod = static_cast<size_t>(outputRate / periodsPerSecond);
    chunkFrameCount_ = inputPeriod * (kMinChunkFrameCount / std::max(inputPeriod, outputPeriod) + 1);
    marginFrameCount_ = inputPeriod * (kMinMarginFrameCount / std::min(inputPeriod, outputPeriod) + 1);
    appendSilentMargin();
  }

  AudioFormat getFormat() const override { return {outputRate_, inputFormat_.channelCount}; }

  int64_t getEstimatedFrameCount() const override {
    return source_->getEstimatedFrameCount() * outputRate_ / inputFormat_.sampleRate;
  }

 private:
  ChunkTask createNextTask() override {
    const size_t overlapSampleCount = getSampleCount(2 * marginFrameCount_);
    const size_t fullSampleCount = getSampleCount(chunkFrameCount_) + overlapSampleCount;
    fillInput(fullSampleCount);
    const size_t sampleCount = std::min(fullSampleCount, input_.size());
    if (sampleCount == overlapSampleCount) return nullptr;

    Chunk chunk = {
        inputFormat_, outputRate_, {input_.data(), input_.data() + sampleCount}, marginFrameCount_};
    input_.erase(input_.begin(), input_.begin() + static_cast<ptrdiff_t>(sampleCount - overlapSampleCount));
    return std::bind_front(resampleChunk, std::move(chunk));
  }

  void fillInput(size_t sampleCount) {
    if (hasSourceEnded_) return;
    size_t filledSampleCount = input_.size();
    input_.resize(sampleCount);
    while (filledSampleCount < sampleCount && !hasSourceEnded_) {
      const size_t frameCapacity = (sampleCount - filledSampleCount) / getSampleCount(1);
      const size_t frameCount = source_->readFrames(&input_[filledSampleCount], frameCapacity);
      filledSampleCount += getSampleCount(frameCount);
      hasSourceEnded_ = frameCount == 0;
    }
    input_.resize(filledSampleCount);
    if (hasSourceEnded_) appendSilentMargin();
  }

  void appendSilentMargin() { input_.resize(input_.size() + getSampleCount(marginFrameCount_)); }
  size_t getSampleCount(size_t frameCount) const { return frameCount * inputFormat_.channelCount; }

  std::unique_ptr<AudioDecoder> source_;
  AudioFormat inputFormat_;
  int outputRate_;
  size_t chunkFrameCount_;
  size_t marginFrameCount_;
  // Starts with the leading margin of the next chunk.
  std::vector<float> input_;
  bool hasSourceEnded_ = false;
};

}  // namespace

std::unique_ptr<AudioDecoder> createResamplingDecoder(std::unique_ptr<AudioDecoder> source, int outputRate,
                                                      int threadCount) {
  return std::make_unique<ResamplingDecoder>(std::move(source), outputRate, threadCount);
}

}  // namespace truetake
