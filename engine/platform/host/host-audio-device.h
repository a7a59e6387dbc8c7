// The development machine's AudioDevice. Its streams are virtual or a sound card's; its route and
// interruptions are always virtual. Every method is safe on any thread but an audio thread.
#pragma once

#include <cmath>
#include <mutex>

#include "sound-card.h"
#include "virtual-streams.h"

namespace truetake {

class HostAudioDevice final : public AudioDevice {
 public:
  // soundCard may be null.
  explicit HostAudioDevice(std::unique_ptr<SoundCard> soundCard) : soundCard_(std::move(soundCard)) {}

  void setListener(DeviceListener* listener) override;
  StreamRates openStreams(const StreamRequest& request) override;
  void startStreams(StreamCallback& callback) override;
  void closeStreams() override;
  AudioRoute getRoute() override;
  int64_t getTimeNs() override;
  bool isClockPaused() override;

  VirtualSettings getSettings();
  void setSettings(VirtualSettings settings);
  void setClockLimitMs(double limitMs);
  void setRoute(RouteType type, const std::string& name);
  void injectInterruption(InterruptionReason reason);
  // Does nothing unless that stream is virtual and running.
  void injectGap(StreamDirection direction, double durationMs);
  Value::Object describeStatus();

 private:
  std::mutex mutex_;
  const std::unique_ptr<SoundCard> soundCard_;
  DeviceListener* listener_ = nullptr;
  AudioRoute route_ = {RouteType::Wired, "Wired headphones"};
  VirtualSettings settings_;
  double clockLimitMs_ = INFINITY;
  // Of all open streams, and of the virtual ones among them. 0 is no stream.
  StreamRates openRates_;
  StreamRates virtualRates_;
  std::optional<VirtualStreams> virtualStreams_;
};

}  // namespace truetake
