// A recording, with the playback that the singer hears.
#pragma once

#include "platform.h"
#include "recording/recorder.h"
#include "transport/operation.h"

namespace truetake {

// The payload of the recordingEnd event, and the result of stopRecording.
Value describeTake(int sampleRate, EndReason reason, const std::vector<RecordedPass>& passes);

class RecordingOperation final : public Operation {
 public:
  RecordingOperation(Platform& platform, const EventSink& emitEvent, const PlaybackPlan& playbackPlan,
                     const RecordingPlan& recordingPlan);

  EndReason pollStreams() override;
  void emitProgress() override;
  Value finishOperation(EndReason reason) override;

 private:
  EndReason getWriteFailureReason() const;

  WakeLockGuard wakeLockGuard_;
  Recorder recorder_;
};

}  // namespace truetake
