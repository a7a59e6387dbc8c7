// Carries the operating system's notifications, which belong to the process, to the engines' listeners.
// Two engines can exist for a moment during a reload. Safe on any thread but the audio thread.
#pragma once

#include "device/audio-device.h"

namespace truetake {

// Implements AudioDevice::setListener for `device`.
void setDeviceListener(const AudioDevice& device, DeviceListener* listener);

void reportRouteChange();
void reportInterruption(InterruptionReason reason);

}  // namespace truetake
