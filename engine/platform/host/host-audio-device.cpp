#include "host-audio-device.h"

#include "support/engine-error.h"

namespace truetake {

void HostAudioDevice::setListener(DeviceListener* listener) {
  const std::lock_guard lock(mutex_);
  listener_ = listener;
}

StreamRates HostAudioDevice::openStreams(const StreamRequest& request) {
  const std::lock_guard lock(mutex_);
  if (settings_.isUnavailable) {
    throw EngineError(ErrorCode::DeviceUnavailable, "the virtual device's isUnavailable is true");
  }
  const auto chooseRate = [](int rate, int defaultRate) { return rate > 0 ? rate : defaultRate; };
  const int hardwareRate = chooseRate(settings_.hardwareSampleRate, request.preferredSampleRate);
  const bool hasVirtualInput = request.hasInput && (!soundCard_ || settings_.microphone);
  virtualRates_ = {
      .outputSampleRate = soundCard_ ? 0 : hardwareRate,
      .inputSampleRate = hasVirtualInput ? chooseRate(settings_.inputSampleRate, hardwareRate) : 0};
  openRates_ = soundCard_ ? soundCard_->openStreams(request.hasInput && !hasVirtualInput) : virtualRates_;
  if (hasVirtualInput) openRates_.inputSampleRate = virtualRates_.inputSampleRate;
  return openRates_;
}

void HostAudioDevice::startStreams(StreamCallback& callback) {
  const std::lock_guard lock(mutex_);
  if (!soundCard_) {
    virtualStreams_.emplace(settings_, virtualRates_, clockLimitMs_, callback);
    return;
  }
  soundCard_->startStreams(callback);
  if (virtualRates_.inputSampleRate > 0) {
    const VirtualSettings microphoneSettings = {.microphone = settings_.microphone,
                                                .isMicrophoneRepeated = settings_.isMicrophoneRepeated};
    virtualStreams_.emplace(microphoneSettings, virtualRates_, INFINITY, callback);
  }
}

void HostAudioDevice::closeStreams() {
  const std::lock_guard lock(mutex_);
  virtualStreams_.reset();
  if (soundCard_) soundCard_->closeStreams();
  openRates_ = {};
}

AudioRoute HostAudioDevice::getRoute() {
  const std::lock_guard lock(mutex_);
  return {route_.type, route_.name, settings_.outputLatencyMs};
}

int64_t HostAudioDevice::getTimeNs() {
  const std::lock_guard lock(mutex_);
  if (soundCard_ || !virtualStreams_) return getUptimeNs();
  const VirtualClock& clock = virtualStreams_->getClock();
  return clock.convertToUptimeNs(clock.getTimeMs());
}

bool HostAudioDevice::isClockPaused() {
  const std::lock_guard lock(mutex_);
  return virtualStreams_ && virtualStreams_->getClock().isAtLimit();
}

VirtualSettings HostAudioDevice::getSettings() {
  const std::lock_guard lock(mutex_);
  return settings_;
}

void HostAudioDevice::setSettings(VirtualSettings settings) {
  const std::lock_guard lock(mutex_);
  settings_ = std::move(settings);
}

void HostAudioDevice::setClockLimitMs(double limitMs) {
  const std::lock_guard lock(mutex_);
  clockLimitMs_ = limitMs;
  if (!soundCard_ && virtualStreams_) virtualStreams_->getClock().setLimitMs(limitMs);
}

void HostAudioDevice::setRoute(RouteType type, const std::string& name) {
  const std::lock_guard lock(mutex_);
  if (type == route_.type && name == route_.name) return;
  route_ = {type, name};
  if (listener_) listener_->handleRouteChange();
}

void HostAudioDevice::injectInterruption(InterruptionReason reason) {
  const std::lock_guard lock(mutex_);
  if (listener_) listener_->handleInterruption(reason);
}

void HostAudioDevice::injectGap(StreamDirection direction, double durationMs) {
  const std::lock_guard lock(mutex_);
  if (virtualStreams_) virtualStreams_->injectGap(direction, durationMs);
}

Value::Object HostAudioDevice::describeStatus() {
  const std::lock_guard lock(mutex_);
  Value::Object status = {{"isOutputOpen", openRates_.outputSampleRate > 0},
                          {"isInputOpen", openRates_.inputSampleRate > 0},
                          {"usesSoundCard", soundCard_ != nullptr}};
  if (virtualStreams_) virtualStreams_->addStatusFields(status);
  return status;
}

}  // namespace truetake
