// The stream settings of the virtual device. docs/virtual-device.md describes each.
#pragma once

#include <memory>
#include <string>

#include "codec/pcm-cache.h"
#include "support/argument.h"

namespace truetake {

struct VirtualSettings {
  // Null is silence.
  std::shared_ptr<const PcmReader> microphone = nullptr;
  bool isMicrophoneRepeated = false;
  double loopbackGain = 0;
  std::string outputCapturePath = "";
  int hardwareSampleRate = 0;
  int inputSampleRate = 0;
  double inputClockErrorPpm = 0;
  double outputLatencyMs = 0;
  double inputLatencyMs = 0;
  double unreportedLatencyMs = 0;
  double outputStartDelayMs = 0;
  double inputStartDelayMs = 0;
  double timestampJitterMs = 0;
  double timestampDelayMs = 0;
  int framesPerCallback = 128;
  bool isCallbackSizeVaried = false;
  double clockSpeed = 1;
  bool isClockFreeRunning = false;
  bool isUnavailable = false;
};

// Returns `settings` with the fields that `changes` has replaced.
VirtualSettings applySettingChanges(VirtualSettings settings, const Argument& changes, PcmCache& pcmCache,
                                    const Job& job);

// Accepts 0, which grants the requested rate.
int parseHardwareSampleRate(const Argument& sampleRate);

}  // namespace truetake
