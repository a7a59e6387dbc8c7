#include "virtual-settings.h"

#include "device/audio-device.h"

namespace truetake {
namespace {

constexpr int kMinSampleRate = 8000;
constexpr int kMaxSampleRate = 192000;
constexpr double kMaxDelayMs = 1000;
constexpr double kMaxTimestampDelayMs = 3600000;

std::string parseOptionalPath(const Argument& path) {
  return path.getString().empty() ? "" : path.getAbsolutePath();
}

}  // namespace

int parseHardwareSampleRate(const Argument& sampleRate) {
  return sampleRate.getInteger(0, kMaxSampleRate) == 0
             ? 0
             : sampleRate.getInteger(kMinSampleRate, kMaxSampleRate);
}

VirtualSettings applySettingChanges(VirtualSettings settings, const Argument& changes, PcmCache& pcmCache,
                                    const Job& job) {
  const auto updateNumber = [&](const char* name, double& setting, double minimum, double maximum) {
    setting = changes[name].getOptionalNumber(minimum, maximum, setting);
  };
  updateNumber("loopbackGain", settings.loopbackGain, 0, 10);
  updateNumber("inputClockErrorPpm", settings.inputClockErrorPpm, -1000, 1000);
  updateNumber("outputLatencyMs", settings.outputLatencyMs, 0, kMaxDelayMs);
  updateNumber("inputLatencyMs", settings.inputLatencyMs, 0, kMaxDelayMs);
  updateNumber("unreportedLatencyMs", settings.unreportedLatencyMs, 0, kMaxDelayMs);
  updateNumber("outputStartDelayMs", settings.outputStartDelayMs, 0, kMaxDelayMs);
  updateNumber("inputStartDelayMs", settings.inputStartDelayMs, 0, kMaxDelayMs);
  updateNumber("timestampJitterMs", settings.timestampJitterMs, 0, kMaxDelayMs);
  updateNumber("timestampDelayMs", settings.timestampDelayMs, 0, kMaxTimestampDelayMs);
  updateNumber("clockSpeed", settings.clockSpeed, 0.01, 100000);

  const auto updateSetting = [&](const char* name, auto& setting, const auto& parseValue) {
    if (changes[name].isPresent()) setting = std::invoke(parseValue, changes[name]);
  };
  updateSetting("isMicrophoneRepeated", settings.isMicrophoneRepeated, &Argument::getBoolean);
  updateSetting("isCallbackSizeVaried", settings.isCallbackSizeVaried, &Argument::getBoolean);
  updateSetting("isClockFreeRunning", settings.isClockFreeRunning, &Argument::getBoolean);
  updateSetting("isUnavailable", settings.isUnavailable, &Argument::getBoolean);
  updateSetting("hardwareSampleRate", settings.hardwareSampleRate, parseHardwareSampleRate);
  updateSetting("inputSampleRate", settings.inputSampleRate, parseHardwareSampleRate);
  updateSetting("outputCapturePath", settings.outputCapturePath, parseOptionalPath);
  updateSetting("framesPerCallback", settings.framesPerCallback,
                [](const Argument& value) { return value.getInteger(16, kMaxCallbackFrameCount); });
  updateSetting("microphonePath", settings.microphone, [&](const Argument& value) {
    const std::string path = parseOptionalPath(value);
    return path.empty() ? nullptr : pcmCache.openReader(path, job);
  });
  return settings;
}

}  // namespace truetake
