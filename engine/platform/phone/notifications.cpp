#include "notifications.h"

#include <map>
#include <mutex>

namespace truetake {
namespace {

// Held during each notification, so that a listener is not called after its removal.
std::mutex listenersMutex;
std::map<const AudioDevice*, DeviceListener*> listenersByDevice;

}  // namespace

void setDeviceListener(const AudioDevice& device, DeviceListener* listener) {
  const std::lock_guard lock(listenersMutex);
  listenersByDevice.erase(&device);
  if (listener) listenersByDevice.emplace(&device, listener);
}

void reportRouteChange() {
  const std::lock_guard lock(listenersMutex);
  for (const auto& [device, listener] : listenersByDevice) listener->handleRouteChange();
}

void reportInterruption(InterruptionReason reason) {
  const std::lock_guard lock(listenersMutex);
  for (const auto& [device, listener] : listenersByDevice) listener->handleInterruption(reason);
}

}  // namespace truetake
