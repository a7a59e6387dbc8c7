// Base of the decoders that compute independent chunks of their output ahead of the reader, on worker
// threads. Chunk boundaries do not depend on threadCount, so neither does the output.
#pragma once

#include <deque>
#include <functional>
#include <future>
#include <vector>

#include "codec/audio-stream.h"
#include "support/task-queue.h"

namespace truetake {

class ParallelDecoder : public AudioDecoder {
 public:
  size_t readFrames(float* frames, size_t frameCapacity) final;

 protected:
  // Appends a chunk's frames to an empty vector, on a worker thread. It can outlive the subclass, so it
  // owns all of its input.
  using ChunkTask = std::function<void(std::vector<float>& output)>;

  explicit ParallelDecoder(int threadCount);

 private:
  // Called on the reading thread. Returns nullptr at the end of the stream, and is not called after that.
  virtual ChunkTask createNextTask() = 0;

  // Returns false at the end of the stream.
  bool loadNextChunk();
  void startTask(ChunkTask task, std::vector<float> output);

  size_t maxPendingChunkCount_;
  bool hasMoreTasks_ = true;
  std::deque<std::future<std::vector<float>>> pendingChunks_;
  std::vector<float> chunk_;
  size_t readSampleCount_ = 0;
  TaskQueue workers_;
};

}  // namespace truetake
