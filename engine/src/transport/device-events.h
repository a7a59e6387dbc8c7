// Listens to the audio device: forwards its events to JavaScript, and keeps them as a reason to end.
#pragma once

#include <atomic>

#include "command-table.h"
#include "device/audio-device.h"
#include "support/task-queue.h"
#include "transport/end-reason.h"

namespace truetake {

// The payload of the routeChange event, and the result of getRoute.
Value describeRoute(const AudioRoute& route);

class DeviceEvents final : private DeviceListener {
 public:
  DeviceEvents(AudioDevice& device, const EventSink& emitEvent);
  ~DeviceEvents() override;

  // The first event since clearEndReason: one cause, such as unplugging, often raises several.
  EndReason getEndReason() const { return endReason_; }
  void clearEndReason() { endReason_ = EndReason::None; }

 private:
  void handleRouteChange() override;
  void handleInterruption(InterruptionReason reason) override;
  void recordEndReason(EndReason reason);

  AudioDevice& device_;
  const EventSink& emitEvent_;
  std::atomic<EndReason> endReason_ = EndReason::None;
  // A listener must not call the device, so the new route is read on this queue.
  TaskQueue routeQueue_{1};
};

}  // namespace truetake
