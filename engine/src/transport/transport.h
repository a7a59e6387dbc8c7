// Runs one Operation at a time. Its monitor thread polls that operation and ends it, so nothing waits for
// JavaScript. The public methods are for the transport command queue.
#pragma once

#include <condition_variable>
#include <memory>
#include <mutex>
#include <thread>

#include "platform.h"
#include "recording/recording-plan.h"
#include "transport/device-events.h"
#include "transport/operation.h"

namespace truetake {

class Transport {
 public:
  Transport(Platform& platform, const EventSink& emitEvent);
  // Finalises a running take.
  ~Transport();

  // Stops any playback, or throws DeviceUnavailable while recording. It precedes each start method and the
  // opening of its files, so that a screen lock during a long decode still prevents the start.
  void prepareToStart();
  // Each returns once the streams run, or throws DeviceUnavailable.
  void startPlayback(const PlaybackPlan& plan, const Job& job);
  void startRecording(const PlaybackPlan& playbackPlan, const RecordingPlan& recordingPlan, const Job& job);
  // Returns the time, on the device's clock, at which the first frame leaves the output.
  double startClicks(const PlaybackPlan& plan, const Job& job);

  bool isPlayingMix();
  // Calls applyChange only while a mix is playing.
  void changePlayback(const std::function<void(PlaybackSource&)>& applyChange);
  Value pausePlayback();
  Value stopRecording();

 private:
  enum class State { Idle, PlayingMix, PlayingClicks, Recording };

  // These three need mutex_ to be held.
  void startOperation(std::unique_ptr<Operation> operation, State state, const Job& job);
  EndReason pollOperation(Operation& operation);
  void finishOperation(EndReason reason);
  void runMonitor();

  Platform& platform_;
  const EventSink& emitEvent_;
  DeviceEvents deviceEvents_;

  // Guards the members below it.
  std::mutex mutex_;
  std::condition_variable stateChanged_;
  State state_ = State::Idle;
  // Null while idle.
  std::unique_ptr<Operation> operation_;
  Value lastPlaybackResult_;
  Value lastRecordingResult_;
  bool isClosing_ = false;
  std::thread monitorThread_;
};

}  // namespace truetake
