#include "device/device-streams.h"

namespace truetake {

DeviceStreams::DeviceStreams(AudioDevice& device, const StreamRequest& request) : device_(device) {
  try {
    const StreamRates rates = device_.openStreams(request);
    output_.emplace(rates.outputSampleRate);
    if (request.hasInput) input_.emplace(rates.inputSampleRate);
  } catch (const std::exception&) {
    closeStreams();
    throw;
  }
}

void DeviceStreams::pollStreams() {
  const double nowMs = static_cast<double>(device_.getTimeNs()) / kNsPerMs;
  output_->updateClock(nowMs);
  outputStall_.observeProgress(output_->getDeviceFrameCount(), nowMs);
  if (input_) inputStall_.observeProgress(input_->getDeviceFrameCount(), nowMs);
}

bool DeviceStreams::isRunning() const {
  return output_->getDeviceFrameCount() > 0 && (!input_ || input_->getDeviceFrameCount() > 0);
}

void DeviceStreams::renderOutput(float* frames, int frameCount, int64_t presentationTimeNs) {
  output_->renderOutput(frames, frameCount, presentationTimeNs);
}

void DeviceStreams::captureInput(const float* frames, int frameCount, int64_t captureTimeNs) {
  input_->captureInput(frames, frameCount, captureTimeNs);
}

bool DeviceStreams::canRenderOutput(int frameCount) const {
  return output_->getBufferedFrameCount() >= frameCount;
}

bool DeviceStreams::canCaptureInput(int frameCount) const {
  return input_->canCaptureInput(frameCount);
}

}  // namespace truetake
