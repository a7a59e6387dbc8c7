// The open streams of the audio device, from construction to closeStreams or destruction.
#pragma once

#include <optional>

#include "device/input-stream.h"
#include "device/output-stream.h"
#include "device/stall-detector.h"

namespace truetake {

class DeviceStreams final : private StreamCallback {
 public:
  DeviceStreams(AudioDevice& device, const StreamRequest& request);
  ~DeviceStreams() override { closeStreams(); }

  OutputStream& getOutput() { return *output_; }
  // Only if the request had input.
  InputStream& getInput() { return *input_; }

  void startStreams() { device_.startStreams(*this); }
  void closeStreams() { device_.closeStreams(); }

  // Brings the output's clock and isStalled up to date.
  void pollStreams();
  // True once each stream has had a callback.
  bool isRunning() const;
  bool isClockPaused() const { return device_.isClockPaused(); }
  bool isStalled() const { return outputStall_.isStalled() || inputStall_.isStalled(); }

 private:
  void renderOutput(float* frames, int frameCount, int64_t presentationTimeNs) override;
  void captureInput(const float* frames, int frameCount, int64_t captureTimeNs) override;
  bool canRenderOutput(int frameCount) const override;
  bool canCaptureInput(int frameCount) const override;

  AudioDevice& device_;
  std::optional<OutputStream> output_;
  std::optional<InputStream> input_;
  StallDetector outputStall_;
  StallDetector inputStall_;
};

}  // namespace truetake
