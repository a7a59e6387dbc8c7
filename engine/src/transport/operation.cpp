#include "transport/operation.h"

#include <chrono>

namespace truetake {
namespace {

constexpr std::chrono::milliseconds kFadePollInterval(2);
// At least 400 ms, which covers Bluetooth's latency and ends the wait if the callbacks have stopped.
constexpr int kMaxFadePollCount = 200;

// After a route change, the fade would come from the loudspeaker.
bool isOutputUsable(EndReason reason) {
  return reason != EndReason::RouteChange && reason != EndReason::Interruption &&
         reason != EndReason::DeviceReset && reason != EndReason::InputStalled;
}

}  // namespace

Operation::Operation(AudioDevice& device, const EventSink& emitEvent, const PlaybackPlan& plan,
                     Options options)
    : emitEvent_(emitEvent),
      source_(plan),
      streams_(device, {plan.graph.sampleRate, options.hasInput}),
      renderThread_(source_, plan.graph.sampleRate, streams_.getOutput(), options.renderMarginMs) {}

void Operation::emitProgress() {
  emitEvent_("position", describePosition(findPosition().positionMs));
}

void Operation::closeStreams(EndReason reason) {
  if (reason != EndReason::Ended && isOutputUsable(reason)) fadeOutOutput();
  streams_.closeStreams();
}

void Operation::fadeOutOutput() {
  OutputStream& output = streams_.getOutput();
  output.startFadeOut();
  for (int pollCount = 0; pollCount < kMaxFadePollCount; ++pollCount) {
    streams_.pollStreams();
    if (output.isFadeOutHeard() || streams_.isClockPaused()) return;
    std::this_thread::sleep_for(kFadePollInterval);
  }
}

}  // namespace truetake
