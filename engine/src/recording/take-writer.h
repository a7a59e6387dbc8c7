// Writes the passes of one recording on its own threads, so that a slow disk holds up nothing else.
// Its public methods are for the transport.
#pragma once

#include <atomic>
#include <chrono>
#include <memory>
#include <optional>
#include <span>

#include "codec/wav-writer.h"
#include "command-table.h"
#include "recording/recording-plan.h"
#include "support/task-queue.h"

namespace truetake {

struct RecordedPass {
  std::string path;
  int64_t frameCount = 0;
};

enum class WriteFailure { None, NoSpace, Other };

class TakeWriter {
 public:
  // Creates the first file, or throws.
  TakeWriter(const RecordingPlan& plan, const EventSink& emitEvent);
  // Calls finishTake if nobody has.
  ~TakeWriter();

  // Returns at once. After a failure, frames are discarded and the files keep what they have.
  void appendFrames(int passNumber, std::span<const float> frames);
  int64_t getUnwrittenFrameCount() const { return unwrittenFrameCount_; }
  WriteFailure getFailure() const { return failure_; }
  // Waits until the files are complete on storage, and returns those that are kept.
  std::vector<RecordedPass> finishTake();

 private:
  // Writer thread, or the transport while that thread does not run.
  void writeFrames(int passNumber, const std::vector<float>& frames);
  void openPass(int passNumber);
  void closePass();
  void requestSync();
  // Call it inside a catch block, on any thread.
  void recordFailure();

  const RecordingPlan& plan_;
  const EventSink& emitEvent_;
  std::atomic<int64_t> unwrittenFrameCount_ = 0;
  std::atomic<WriteFailure> failure_ = WriteFailure::None;
  std::atomic<bool> isSyncing_ = false;

  std::vector<RecordedPass> passes_;
  std::shared_ptr<WavWriter> openFile_;
  std::chrono::steady_clock::time_point lastSyncTime_ = std::chrono::steady_clock::now();
  // A sync can take seconds, and frames that wait behind one would be lost in a crash.
  std::optional<TaskQueue> syncQueue_{std::in_place, 1};
  std::optional<TaskQueue> writeQueue_{std::in_place, 1};
};

}  // namespace truetake
