// Playback of a mix, and of calibration clicks.
#pragma once

#include "transport/operation.h"

namespace truetake {

class PlaybackOperation : public Operation {
 public:
  PlaybackOperation(AudioDevice& device, const EventSink& emitEvent, const PlaybackPlan& plan);

  EndReason pollStreams() override;
  Value finishOperation(EndReason reason) override;
};

class ClickOperation final : public PlaybackOperation {
 public:
  using PlaybackOperation::PlaybackOperation;

  // The times of the clicks are known only once the output's clock has settled.
  bool isRunning() override {
    return streams_.getOutput().getClock().isSettled() || findPosition().passedEndMs;
  }
  // Clicks have no song position.
  void emitProgress() override {}
};

}  // namespace truetake
