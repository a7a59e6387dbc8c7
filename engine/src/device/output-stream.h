// Carries rendered frames to the audio thread, and knows when each is heard. Frame n always plays in the
// device's slot for frame n: one that is rendered too late is dropped, so an underrun shifts nothing.
#pragma once

#include <atomic>
#include <limits>

#include "device/ring-buffer.h"
#include "device/stream-clock.h"

namespace truetake {

class OutputStream {
 public:
  static constexpr double kCapacityMs = 6000;

  explicit OutputStream(int sampleRate);

  // Any thread.
  int getSampleRate() const { return sampleRate_; }
  int64_t getDeviceFrameCount() const { return deviceFrameCount_; }
  // Frames written ahead of the device. Negative after an underrun.
  int64_t getBufferedFrameCount() const;

  // Render thread. Returns false, and writes nothing, if the frames do not fit.
  bool writeFrames(const float* frames, int64_t frameCount);

  // Audio thread.
  void renderOutput(float* frames, int frameCount, int64_t presentationTimeNs);

  // The remaining methods are for the transport. nowMs is on the device's clock.
  void updateClock(double nowMs);
  const StreamClock& getClock() const { return clock_; }
  // When the first frame left the output. Without timestamps, the output is taken to have no latency.
  double getStartTimeMs() const { return startTimeMs_; }
  // How much of the written audio has left the output.
  double getHeardMs() const;
  // Plays every frame this much earlier than its slot, by skipping frames or inserting silence once.
  void setAdvanceMs(double advanceMs);
  // Fades to silence from the next callback on. getHeardMs stops at the end of the fade.
  void startFadeOut() { isFadingOut_ = true; }
  bool isFadeOutHeard() const { return heardFrameCount_ >= fadeEndFrame_; }

 private:
  static constexpr int64_t kNoFrame = std::numeric_limits<int64_t>::max();

  void readDueFrames(float* frames, int64_t frameCount);
  void applyFadeOut(float* frames, int frameCount);

  int sampleRate_;
  RingBuffer<float> samples_;
  RingBuffer<CallbackRecord> records_{kCallbackRecordCapacity};
  std::atomic<int64_t> deviceFrameCount_ = 0;
  std::atomic<int64_t> advanceFrameCount_ = 0;
  std::atomic<bool> isFadingOut_ = false;
  std::atomic<int64_t> fadeEndFrame_ = kNoFrame;

  StreamClock clock_;
  double startTimeMs_ = 0;
  int64_t heardFrameCount_ = 0;
};

}  // namespace truetake
