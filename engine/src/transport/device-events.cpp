#include "transport/device-events.h"

namespace truetake {
namespace {

const char* getRouteTypeName(RouteType type) {
  if (type == RouteType::Speaker) return "speaker";
  if (type == RouteType::Wired) return "wired";
  return type == RouteType::Bluetooth ? "bluetooth" : "other";
}

EndReason convertToEndReason(InterruptionReason reason) {
  if (reason == InterruptionReason::Interruption) return EndReason::Interruption;
  return reason == InterruptionReason::Background ? EndReason::Background : EndReason::DeviceReset;
}

}  // namespace

Value describeRoute(const AudioRoute& route) {
  return Value::Object{{"type", getRouteTypeName(route.type)},
                       {"name", route.name},
                       {"outputLatencyMs", route.outputLatencyMs}};
}

DeviceEvents::DeviceEvents(AudioDevice& device, const EventSink& emitEvent)
    : device_(device), emitEvent_(emitEvent) {
  device_.setListener(this);
}

DeviceEvents::~DeviceEvents() {
  device_.setListener(nullptr);
}

void DeviceEvents::handleRouteChange() {
  recordEndReason(EndReason::RouteChange);
  routeQueue_.enqueueTask([this] { emitEvent_("routeChange", describeRoute(device_.getRoute())); });
}

void DeviceEvents::handleInterruption(InterruptionReason reason) {
  const EndReason endReason = convertToEndReason(reason);
  emitEvent_("interruption", Value::Object{{"reason", getEndReasonName(endReason)}});
  recordEndReason(endReason);
}

void DeviceEvents::recordEndReason(EndReason reason) {
  EndReason expected = EndReason::None;
  endReason_.compare_exchange_strong(expected, reason);
}

}  // namespace truetake
