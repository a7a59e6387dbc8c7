#include "transport/playback-operation.h"

namespace truetake {
namespace {

// With the longest callback and the renderer's own delay, a live change takes about 150 ms.
constexpr double kRenderMarginMs = 40;

}  // namespace

PlaybackOperation::PlaybackOperation(AudioDevice& device, const EventSink& emitEvent,
                                     const PlaybackPlan& plan)
    : Operation(device, emitEvent, plan, {.hasInput = false, .renderMarginMs = kRenderMarginMs}) {}

EndReason PlaybackOperation::pollStreams() {
  streams_.pollStreams();
  if (source_.hasReadFailed()) return EndReason::ReadFailed;
  if (streams_.isStalled()) return EndReason::DeviceReset;
  return findPosition().passedEndMs ? EndReason::Ended : EndReason::None;
}

Value PlaybackOperation::finishOperation(EndReason reason) {
  closeStreams(reason);
  const SongPosition position = findPosition();
  const double positionMs = position.passedEndMs.value_or(position.positionMs);
  if (reason != EndReason::Stopped) {
    emitEvent_("playbackEnd",
               Value::Object{{"positionMs", positionMs}, {"reason", getEndReasonName(reason)}});
  }
  return describePosition(positionMs);
}

}  // namespace truetake
