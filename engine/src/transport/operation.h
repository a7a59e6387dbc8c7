// One use of the audio device, from opening its streams to closing them. Transport calls it under its mutex.
#pragma once

#include "command-table.h"
#include "device/device-streams.h"
#include "playback/render-thread.h"
#include "transport/end-reason.h"

namespace truetake {

// The payload of the position event, and the result of pausePlayback.
inline Value describePosition(double positionMs) {
  return Value::Object{{"positionMs", positionMs}};
}

class Operation {
 public:
  virtual ~Operation() = default;

  PlaybackSource& getSource() { return source_; }
  // When the first frame left the output, on the device's clock.
  double getStartTimeMs() { return streams_.getOutput().getStartTimeMs(); }

  void startStreams() { streams_.startStreams(); }
  // Whether the command that started the operation can resolve.
  virtual bool isRunning() { return streams_.isRunning(); }
  // Processes what the audio threads have done since the previous call, and returns any reason to end.
  virtual EndReason pollStreams() = 0;
  virtual void emitProgress();
  // Closes the streams, emits the final event, and returns the result of pausePlayback or stopRecording.
  virtual Value finishOperation(EndReason reason) = 0;

 protected:
  struct Options {
    bool hasInput;
    // See RenderThread.
    double renderMarginMs;
  };

  Operation(AudioDevice& device, const EventSink& emitEvent, const PlaybackPlan& plan, Options options);

  SongPosition findPosition() { return source_.findPosition(streams_.getOutput().getHeardMs()); }
  // Fades the output out first, if `reason` leaves it usable.
  void closeStreams(EndReason reason);

  const EventSink& emitEvent_;
  PlaybackSource source_;
  DeviceStreams streams_;

 private:
  void fadeOutOutput();

  RenderThread renderThread_;
};

}  // namespace truetake
