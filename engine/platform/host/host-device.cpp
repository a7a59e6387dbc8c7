#include "host-device.h"

#include "host-audio-device.h"
#include "virtual-disk.h"

namespace truetake {
namespace {

// A year: longer than any stream, at any clockSpeed.
constexpr double kMaxClockMs = 365 * 24 * 3600 * 1000.0;
constexpr int kMaxFaultMs = 600000;
constexpr double kMaxWritableByteCount = 1e15;

// The commands of docs/virtual-device.md.
class DeviceControls {
 public:
  DeviceControls(HostAudioDevice& device, Platform& platform)
      : device_(device), microphoneCache_(platform.cacheDirectory + "/microphone", *platform.systemCodec) {}

  void configureDevice(const Argument& changes, const Job& job) {
    device_.setSettings(applySettingChanges(device_.getSettings(), changes, microphoneCache_, job));
    if (const Argument byteCount = changes["writableByteCount"]; byteCount.isPresent()) {
      disk_.setWritableByteCount(
          std::llround(byteCount.getNumber(VirtualDisk::kNoLimit, kMaxWritableByteCount)));
    }
    if (const Argument route = changes["route"]; route.isPresent()) {
      const size_t typeIndex = route["type"].getChoiceIndex({"speaker", "wired", "bluetooth", "other"});
      device_.setRoute(static_cast<RouteType>(typeIndex), route["name"].getString());
    }
    if (const Argument clockLimitMs = changes["clockLimitMs"]; clockLimitMs.isPresent()) {
      const double limitMs = clockLimitMs.getNumber(-1, kMaxClockMs);
      device_.setClockLimitMs(limitMs < 0 ? INFINITY : limitMs);
    }
  }

  void injectFault(const Argument& fault) {
    enum class Type { Interruption, Background, RateChange, CallbackStall, InputGap, OutputGap, DiskStall };
    const size_t typeIndex = fault["type"].getChoiceIndex(
        {"interruption", "background", "rateChange", "callbackStall", "inputGap", "outputGap", "diskStall"});
    const auto parseDurationMs = [&] { return fault["durationMs"].getNumber(0, kMaxFaultMs); };
    switch (static_cast<Type>(typeIndex)) {
      case Type::Interruption:
        stallCallbacks();
        return device_.injectInterruption(InterruptionReason::Interruption);
      case Type::Background:
        return device_.injectInterruption(InterruptionReason::Background);
      case Type::RateChange:
        return changeHardwareRate(parseHardwareSampleRate(fault["sampleRate"]));
      case Type::CallbackStall:
        return stallCallbacks();
      case Type::InputGap:
        return device_.injectGap(StreamDirection::Input, parseDurationMs());
      case Type::OutputGap:
        return device_.injectGap(StreamDirection::Output, parseDurationMs());
      case Type::DiskStall:
        return disk_.stallWrites(std::chrono::milliseconds(std::llround(parseDurationMs())));
    }
  }

  Value describeStatus() {
    Value::Object status = device_.describeStatus();
    status.push_back({"writableByteCount", disk_.getWritableByteCount()});
    return status;
  }

 private:
  void stallCallbacks() {
    device_.injectGap(StreamDirection::Output, kMaxClockMs);
    device_.injectGap(StreamDirection::Input, kMaxClockMs);
  }

  void changeHardwareRate(int sampleRate) {
    VirtualSettings settings = device_.getSettings();
    settings.hardwareSampleRate = sampleRate;
    device_.setSettings(std::move(settings));
    stallCallbacks();
    device_.injectInterruption(InterruptionReason::DeviceReset);
  }

  HostAudioDevice& device_;
  PcmCache microphoneCache_;
  VirtualDisk disk_;
};

}  // namespace

void addHostDevice(Platform& platform, bool useSoundCard) {
  auto device = std::make_unique<HostAudioDevice>(useSoundCard ? findSoundCard() : nullptr);
  const auto controls = std::make_shared<DeviceControls>(*device, platform);
  platform.audioDevice = std::move(device);

  const auto configureDevice = [controls](const Argument& arguments, const Job& job) {
    controls->configureDevice(arguments.getElement(0, "settings"), job);
    return Value();
  };
  const auto injectFault = [controls](const Argument& arguments, const Job&) {
    controls->injectFault(arguments.getElement(0, "fault"));
    return Value();
  };
  const auto getStatus = [controls](const Argument&, const Job&) { return controls->describeStatus(); };
  // On the transport queue, they keep their order among the calls that they affect.
  platform.commands["configureVirtualDevice"] = {CommandQueue::Transport, configureDevice};
  platform.commands["injectDeviceFault"] = {CommandQueue::Transport, injectFault};
  platform.commands["getVirtualDeviceStatus"] = {CommandQueue::Transport, getStatus};
}

}  // namespace truetake
