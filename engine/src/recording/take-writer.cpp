#include "recording/take-writer.h"

#include <unistd.h>

#include <filesystem>

#include "recording/take-file.h"
#include "support/engine-error.h"

namespace truetake {
namespace {

// Bounds what a power failure loses. A write alone already survives the death of the process.
constexpr std::chrono::milliseconds kSyncInterval(500);

// A new file survives a power failure only once its directory is on storage too.
void syncParentDirectory(const std::string& path) {
  try {
    File(std::filesystem::path(path).parent_path(), File::Mode::Read).syncToStorage();
  } catch (const EngineError&) {
    // Some file systems cannot sync a directory, which is no reason to end a take.
  }
}

}  // namespace

TakeWriter::TakeWriter(const RecordingPlan& plan, const EventSink& emitEvent)
    : plan_(plan), emitEvent_(emitEvent) {
  openPass(1);
}

TakeWriter::~TakeWriter() {
  if (writeQueue_) finishTake();
}

void TakeWriter::appendFrames(int passNumber, std::span<const float> frames) {
  unwrittenFrameCount_ += std::ssize(frames);
  writeQueue_->enqueueTask([this, passNumber, copy = std::vector(frames.begin(), frames.end())] {
    try {
      if (failure_ == WriteFailure::None) writeFrames(passNumber, copy);
    } catch (const std::exception&) {
      recordFailure();
    }
    unwrittenFrameCount_ -= std::ssize(copy);
  });
}

std::vector<RecordedPass> TakeWriter::finishTake() {
  writeQueue_.reset();
  if (openFile_) closePass();
  syncQueue_.reset();

  int64_t totalFrameCount = 0;
  for (const RecordedPass& pass : passes_) totalFrameCount += pass.frameCount;
  std::vector<RecordedPass> keptPasses;
  for (const RecordedPass& pass : passes_) {
    if (pass.frameCount > 0 && totalFrameCount > plan_.preRollFrameCount) {
      keptPasses.push_back(pass);
    } else {
      unlink(pass.path.c_str());
    }
  }
  return keptPasses;
}

void TakeWriter::writeFrames(int passNumber, const std::vector<float>& frames) {
  if (passNumber > std::ssize(passes_)) {
    closePass();
    const int64_t previousFrameCount = passes_.back().frameCount;
    openPass(passNumber);
    emitEvent_("recordingPass", Value::Object{{"passNumber", passNumber},
                                              {"path", passes_.back().path},
                                              {"previousFrameCount", previousFrameCount}});
  }
  openFile_->appendFrames(frames.data(), frames.size());
  if (std::chrono::steady_clock::now() - lastSyncTime_ >= kSyncInterval && !isSyncing_) requestSync();
}

void TakeWriter::openPass(int passNumber) {
  const std::string path = plan_.getPassPath(passNumber);
  throwIfFileHasAudio(path);
  try {
    openFile_ = std::make_shared<WavWriter>(path, AudioFormat{plan_.sampleRate, 1}, SampleFormat::Int16);
  } catch (const std::exception&) {
    unlink(path.c_str());
    throw;
  }
  passes_.push_back({path});
  syncQueue_->enqueueTask([path] { syncParentDirectory(path); });
}

void TakeWriter::closePass() {
  RecordedPass& pass = passes_.back();
  // If the header cannot be rewritten it declares no length, and the engine still reads these frames.
  pass.frameCount = openFile_->getFrameCount();
  try {
    // This also counts the frames of a write that a full disk cut short.
    pass.frameCount = repairTakeFile(pass.path).frameCount;
  } catch (const std::exception&) {
    recordFailure();
  }
  requestSync();
  openFile_.reset();
}

void TakeWriter::requestSync() {
  isSyncing_ = true;
  lastSyncTime_ = std::chrono::steady_clock::now();
  syncQueue_->enqueueTask([this, file = openFile_] {
    try {
      file->syncToStorage();
    } catch (const std::exception&) {
      recordFailure();
    }
    isSyncing_ = false;
  });
}

void TakeWriter::recordFailure() {
  const bool isDiskFull = convertCurrentException().getCode() == ErrorCode::NoSpace;
  WriteFailure expected = WriteFailure::None;
  failure_.compare_exchange_strong(expected, isDiskFull ? WriteFailure::NoSpace : WriteFailure::Other);
}

}  // namespace truetake
