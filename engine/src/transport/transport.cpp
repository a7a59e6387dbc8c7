#include "transport/transport.h"

#include <chrono>

#include "support/engine-error.h"
#include "transport/playback-operation.h"
#include "transport/recording-operation.h"

namespace truetake {
namespace {

constexpr std::chrono::milliseconds kStartPollInterval(1);
constexpr std::chrono::milliseconds kMonitorPollInterval(11);
// 30 events a second.
constexpr int kPollsPerProgressEvent = 3;

Value describeMissingTake() {
  return describeTake(0, EndReason::Stopped, {});
}

}  // namespace

Transport::Transport(Platform& platform, const EventSink& emitEvent)
    : platform_(platform),
      emitEvent_(emitEvent),
      deviceEvents_(*platform.audioDevice, emitEvent),
      lastPlaybackResult_(describePosition(0)),
      lastRecordingResult_(describeMissingTake()),
      monitorThread_([this] { runMonitor(); }) {}

Transport::~Transport() {
  {
    const std::lock_guard lock(mutex_);
    if (operation_) finishOperation(EndReason::Stopped);
    isClosing_ = true;
  }
  stateChanged_.notify_one();
  monitorThread_.join();
}

void Transport::prepareToStart() {
  const std::lock_guard lock(mutex_);
  if (state_ == State::Recording) {
    throw EngineError(ErrorCode::DeviceUnavailable,
                      "the audio device is recording; call stopRecording first");
  }
  deviceEvents_.clearEndReason();
  if (operation_) finishOperation(EndReason::Stopped);
}

void Transport::startPlayback(const PlaybackPlan& plan, const Job& job) {
  const std::lock_guard lock(mutex_);
  startOperation(std::make_unique<PlaybackOperation>(*platform_.audioDevice, emitEvent_, plan),
                 State::PlayingMix, job);
}

void Transport::startRecording(const PlaybackPlan& playbackPlan, const RecordingPlan& recordingPlan,
                               const Job& job) {
  const std::lock_guard lock(mutex_);
  lastRecordingResult_ = describeMissingTake();
  startOperation(std::make_unique<RecordingOperation>(platform_, emitEvent_, playbackPlan, recordingPlan),
                 State::Recording, job);
}

double Transport::startClicks(const PlaybackPlan& plan, const Job& job) {
  const std::lock_guard lock(mutex_);
  startOperation(std::make_unique<ClickOperation>(*platform_.audioDevice, emitEvent_, plan),
                 State::PlayingClicks, job);
  return operation_->getStartTimeMs();
}

bool Transport::isPlayingMix() {
  const std::lock_guard lock(mutex_);
  return state_ == State::PlayingMix;
}

void Transport::changePlayback(const std::function<void(PlaybackSource&)>& applyChange) {
  const std::lock_guard lock(mutex_);
  if (state_ == State::PlayingMix) applyChange(operation_->getSource());
}

Value Transport::pausePlayback() {
  const std::lock_guard lock(mutex_);
  if (state_ == State::PlayingMix || state_ == State::PlayingClicks) finishOperation(EndReason::Stopped);
  return lastPlaybackResult_;
}

Value Transport::stopRecording() {
  const std::lock_guard lock(mutex_);
  if (state_ == State::Recording) {
    // A cause that the monitor has not yet seen came before this call.
    const EndReason reason = pollOperation(*operation_);
    finishOperation(reason == EndReason::None ? EndReason::Stopped : reason);
  }
  return lastRecordingResult_;
}

// An operation that fails to start is destroyed without an event.
void Transport::startOperation(std::unique_ptr<Operation> operation, State state, const Job& job) {
  EndReason reason = deviceEvents_.getEndReason();
  if (reason == EndReason::None) operation->startStreams();
  while (!operation->isRunning()) {
    if (reason != EndReason::None) {
      throw EngineError(ErrorCode::DeviceUnavailable, "the audio streams did not start; reason is ",
                        getEndReasonName(reason));
    }
    job.throwIfCancelled();
    std::this_thread::sleep_for(kStartPollInterval);
    reason = pollOperation(*operation);
  }
  operation_ = std::move(operation);
  state_ = state;
  stateChanged_.notify_one();
}

EndReason Transport::pollOperation(Operation& operation) {
  const EndReason ownReason = operation.pollStreams();
  return ownReason == EndReason::None ? deviceEvents_.getEndReason() : ownReason;
}

void Transport::finishOperation(EndReason reason) {
  const Value result = operation_->finishOperation(reason);
  if (state_ == State::PlayingMix) lastPlaybackResult_ = result;
  if (state_ == State::Recording) lastRecordingResult_ = result;
  operation_.reset();
  state_ = State::Idle;
}

void Transport::runMonitor() {
  std::unique_lock lock(mutex_);
  for (int64_t pollCount = 0;; ++pollCount) {
    stateChanged_.wait(lock, [this] { return operation_ || isClosing_; });
    if (isClosing_) return;
    if (const EndReason reason = pollOperation(*operation_); reason != EndReason::None) {
      finishOperation(reason);
    } else if (pollCount % kPollsPerProgressEvent == 0) {
      operation_->emitProgress();
    }
    stateChanged_.wait_for(lock, kMonitorPollInterval);
  }
}

}  // namespace truetake
