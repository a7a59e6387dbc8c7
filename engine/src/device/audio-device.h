// The audio hardware as the core sees it. A platform only moves samples and reports facts; rate
// conversion, alignment, gaps, stalls and the end of a take are decided in the core.
#pragma once

#include <cstdint>
#include <string>

namespace truetake {

constexpr int kOutputChannelCount = 2;
// The longest callback, or burst of callbacks, that the core buffers for. It is iOS's maximum.
constexpr int kMaxCallbackFrameCount = 4096;
constexpr double kNsPerMs = 1e6;

enum class RouteType { Speaker, Wired, Bluetooth, Other };

struct AudioRoute {
  RouteType type = RouteType::Speaker;
  std::string name;
  // The operating system's estimate, or 0 if it has none.
  double outputLatencyMs = 0;
};

enum class InterruptionReason {
  // A call, an alarm or another app took the audio session or focus.
  Interruption,
  // The app left the foreground or the screen locked.
  Background,
  // The streams died: a media services reset, a disconnect or a change of hardware format.
  DeviceReset,
};

// Called on any thread but the audio thread, also while the device is closed. Implementations return
// at once and never call the device from inside these methods.
class DeviceListener {
 public:
  virtual ~DeviceListener() = default;
  // An output device was connected or disconnected.
  virtual void handleRouteChange() = 0;
  virtual void handleInterruption(InterruptionReason reason) = 0;
};

// Called on the audio threads, which may differ for output and input: no allocation, lock or file access.
// Times are on the clock of AudioDevice::getTimeNs and include the latency that the operating system
// reports. They are kUnknownTimeNs until it provides one.
class StreamCallback {
 public:
  static constexpr int64_t kUnknownTimeNs = -1;

  virtual ~StreamCallback() = default;
  // presentationTimeNs is when the first of these interleaved stereo frames leaves the output.
  virtual void renderOutput(float* frames, int frameCount, int64_t presentationTimeNs) = 0;
  // captureTimeNs is when the first of these mono frames reached the microphone.
  virtual void captureInput(const float* frames, int frameCount, int64_t captureTimeNs) = 0;

  // Whether a callback of frameCount frames would now run without an underrun or an overflow. Only a
  // device whose clock can wait has a use for these.
  virtual bool canRenderOutput(int /*frameCount*/) const { return true; }
  virtual bool canCaptureInput(int /*frameCount*/) const { return true; }
};

struct StreamRequest {
  int preferredSampleRate = 48000;
  bool hasInput = false;
};

struct StreamRates {
  int outputSampleRate = 0;
  // 0 without input.
  int inputSampleRate = 0;
};

// The core calls openStreams, startStreams and closeStreams one at a time, never on the main thread.
// The first two throw DeviceUnavailable, after which the core calls closeStreams.
class AudioDevice {
 public:
  virtual ~AudioDevice() = default;

  // After setListener(nullptr) returns, the previous listener is not called again.
  virtual void setListener(DeviceListener* listener) = 0;
  // Returns the hardware's rates, which may differ from the preferred one and from each other.
  virtual StreamRates openStreams(const StreamRequest& request) = 0;
  virtual void startStreams(StreamCallback& callback) = 0;
  // Releases the microphone. No callback runs after it returns. Does nothing while closed.
  virtual void closeStreams() = 0;

  // These three are safe on any thread but the audio thread.
  virtual AudioRoute getRoute() = 0;
  // The uptime clock of touch events: mach_absolute_time on iOS, CLOCK_MONOTONIC elsewhere.
  virtual int64_t getTimeNs() = 0;
  // While the clock is paused no callback runs, so the core waits for none. Hardware never pauses it.
  virtual bool isClockPaused() { return false; }
};

}  // namespace truetake
