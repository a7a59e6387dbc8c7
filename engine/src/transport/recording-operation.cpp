#include "transport/recording-operation.h"

namespace truetake {
namespace {

// The mix cannot change during a take, so it is rendered far enough ahead to outlast a stalled disk.
constexpr double kRenderMarginMs = 5000;
static_assert(kRenderMarginMs < OutputStream::kCapacityMs);

}  // namespace

Value describeTake(int sampleRate, EndReason reason, const std::vector<RecordedPass>& passes) {
  Value::Array passValues;
  for (const RecordedPass& pass : passes) {
    passValues.emplace_back(Value::Object{{"path", pass.path}, {"frameCount", pass.frameCount}});
  }
  return Value::Object{{"sampleRate", sampleRate},
                       {"frameCount", passes.empty() ? 0 : passes.front().frameCount},
                       {"reason", getEndReasonName(reason)},
                       {"passes", std::move(passValues)}};
}

RecordingOperation::RecordingOperation(Platform& platform, const EventSink& emitEvent,
                                       const PlaybackPlan& playbackPlan, const RecordingPlan& recordingPlan)
    : Operation(*platform.audioDevice, emitEvent, playbackPlan,
                {.hasInput = true, .renderMarginMs = kRenderMarginMs}),
      wakeLockGuard_(*platform.wakeLock),
      recorder_(recordingPlan, streams_.getInput(), streams_.getOutput(), emitEvent) {}

EndReason RecordingOperation::pollStreams() {
  streams_.pollStreams();
  recorder_.processInput();
  if (recorder_.isAtDurationLimit()) return EndReason::DurationLimit;
  return streams_.isStalled() ? EndReason::InputStalled : getWriteFailureReason();
}

void RecordingOperation::emitProgress() {
  Operation::emitProgress();
  recorder_.emitLevel();
}

Value RecordingOperation::finishOperation(EndReason reason) {
  recorder_.flushInput();
  // The microphone is released before the wait for the disk.
  closeStreams(reason);
  const std::vector<RecordedPass> passes = recorder_.finishTake();
  // The audio ends where a write failed, whatever happened after it.
  if (getWriteFailureReason() != EndReason::None) reason = getWriteFailureReason();

  const Value take = describeTake(recorder_.getSampleRate(), reason, passes);
  emitEvent_("recordingEnd", take);
  return take;
}

EndReason RecordingOperation::getWriteFailureReason() const {
  const WriteFailure failure = recorder_.getWriteFailure();
  if (failure == WriteFailure::None) return EndReason::None;
  return failure == WriteFailure::NoSpace ? EndReason::NoSpace : EndReason::WriteFailed;
}

}  // namespace truetake
