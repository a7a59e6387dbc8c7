#include "virtual-streams.h"

#include <cmath>

#include "virtual-disk.h"

namespace truetake {

VirtualStreams::VirtualStreams(VirtualSettings settings, StreamRates rates, double clockLimitMs,
                               StreamCallback& callback)
    : settings_(std::move(settings)), callback_(callback), clock_(settings_.clockSpeed, clockLimitMs) {
  const int outputRate = rates.outputSampleRate;
  const auto inputRate =
      static_cast<int>(std::lround(rates.inputSampleRate * (1 + settings_.inputClockErrorPpm / 1e6)));
  if (!settings_.outputCapturePath.empty()) {
    const VirtualDisk::Bypass bypass;
    outputCapture_.emplace(settings_.outputCapturePath, AudioFormat{outputRate, kOutputChannelCount},
                           SampleFormat::Float32);
  }
  if (outputRate > 0) {
    outputScheduler_ =
        std::make_unique<CallbackScheduler>(StreamDirection::Output, outputRate, settings_, clock_);
  }
  if (inputRate > 0) {
    inputScheduler_ =
        std::make_unique<CallbackScheduler>(StreamDirection::Input, inputRate, settings_, clock_);
    microphone_.emplace(settings_, outputRate > 0 ? outputRate : inputRate, inputRate);
  }
  if (outputScheduler_) threads_.emplace_back([this] { runOutput(); });
  if (inputScheduler_) threads_.emplace_back([this] { runInput(); });
}

VirtualStreams::~VirtualStreams() {
  clock_.stopClock();
  for (std::thread& thread : threads_) thread.join();
}

void VirtualStreams::injectGap(StreamDirection direction, double durationMs) {
  const auto& scheduler = direction == StreamDirection::Output ? outputScheduler_ : inputScheduler_;
  if (scheduler) scheduler->injectGap(durationMs);
}

void VirtualStreams::addStatusFields(Value::Object& status) const {
  status.push_back({"startUptimeMs", static_cast<double>(clock_.convertToUptimeNs(0)) / kNsPerMs});
  status.push_back({"clockMs", clock_.getTimeMs()});
  if (outputScheduler_) status.push_back({"outputCallbacks", outputScheduler_->describeStatistics()});
  if (inputScheduler_) status.push_back({"inputCallbacks", inputScheduler_->describeStatistics()});
}

void VirtualStreams::runOutput() {
  const VirtualDisk::Bypass bypass;
  while (const auto buffer = outputScheduler_->waitForBuffer()) {
    const auto frameCount = static_cast<size_t>(buffer->frameCount);
    std::vector<float> frames(kOutputChannelCount * frameCount);
    outputScheduler_->runCallback(callback_, *buffer, frames.data());
    if (outputCapture_) outputCapture_->appendFrames(frames.data(), frameCount);
    if (microphone_) microphone_->addOutputFrames(frames);
  }
  if (outputCapture_) outputCapture_->finishFile();
}

void VirtualStreams::runInput() {
  while (const auto buffer = inputScheduler_->waitForBuffer()) {
    if (!clock_.waitUntil([&] { return microphone_->canReadFrames(buffer->frameCount); })) return;
    inputScheduler_->runCallback(callback_, *buffer, microphone_->readFrames(buffer->frameCount).data());
  }
}

}  // namespace truetake
