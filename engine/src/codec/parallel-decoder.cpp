#include "codec/parallel-decoder.h"

#include <algorithm>
#include <memory>
#include <utility>

namespace truetake {

// The two extra chunks keep every worker busy while the reader consumes one.
ParallelDecoder::ParallelDecoder(int threadCount)
    : maxPendingChunkCount_(static_cast<size_t>(threadCount) + 2), workers_(threadCount) {}

size_t ParallelDecoder::readFrames(float* frames, size_t frameCapacity) {
  while (readSampleCount_ == chunk_.size()) {
    if (!loadNextChunk()) return 0;
  }
  const auto channelCount = static_cast<size_t>(getFormat().channelCount);
  const size_t sampleCount = std::min(frameCapacity * channelCount, chunk_.size() - readSampleCount_);
  std::copy_n(chunk_.data() + readSampleCount_, sampleCount, frames);
  readSampleCount_ += sampleCount;
  return sampleCount / channelCount;
}

bool ParallelDecoder::loadNextChunk() {
  chunk_.clear();
  readSampleCount_ = 0;
  while (hasMoreTasks_ && pendingChunks_.size() < maxPendingChunkCount_) {
    ChunkTask task = createNextTask();
    hasMoreTasks_ = task != nullptr;
    // Reusing the memory of the consumed chunk avoids a page fault for every 4 kB of output.
    if (task) startTask(std::move(task), std::exchange(chunk_, {}));
  }
  if (pendingChunks_.empty()) return false;
  chunk_ = pendingChunks_.front().get();
  pendingChunks_.pop_front();
  return true;
}

void ParallelDecoder::startTask(ChunkTask task, std::vector<float> output) {
  const auto packagedTask = std::make_shared<std::packaged_task<std::vector<float>()>>(
      [task = std::move(task), output = std::move(output)]() mutable {
        task(output);
        return std::move(output);
      });
  pendingChunks_.push_back(packagedTask->get_future());
  workers_.enqueueTask([packagedTask] { (*packagedTask)(); });
}

}  // namespace truetake
