// Carries captured frames from the audio thread to the transport.
#pragma once

#include "device/ring-buffer.h"
#include "device/stream-clock.h"
#include "dsp/units.h"

namespace truetake {

class InputStream {
 public:
  explicit InputStream(int sampleRate)
      : sampleRate_(sampleRate), samples_(convertMsToFrames(kCapacityMs, sampleRate)) {}

  // Any thread.
  int getSampleRate() const { return sampleRate_; }
  int64_t getDeviceFrameCount() const { return deviceFrameCount_; }

  // Audio thread.
  bool canCaptureInput(int frameCount) const {
    return samples_.getWritableCount() >= frameCount && records_.getWritableCount() > 0;
  }

  // Audio thread. Frames that do not fit are still counted, so the next record shows the loss.
  void captureInput(const float* frames, int frameCount, int64_t captureTimeNs) {
    if (canCaptureInput(frameCount)) {
      const CallbackRecord record = {deviceFrameCount_, frameCount, captureTimeNs};
      samples_.writeElements(frames, frameCount);
      records_.writeElements(&record, 1);
    }
    deviceFrameCount_ += frameCount;
  }

  // The transport passes every record to readFrames, in order, at once or later.
  std::optional<CallbackRecord> readRecord() { return records_.readElement(); }
  void readFrames(const CallbackRecord& record, float* frames) {
    samples_.readElements(frames, record.frameCount);
  }

 private:
  // The reader never waits for the disk, so this only has to outlast an overloaded scheduler.
  static constexpr double kCapacityMs = 5000;

  int sampleRate_;
  RingBuffer<float> samples_;
  RingBuffer<CallbackRecord> records_{kCallbackRecordCapacity};
  std::atomic<int64_t> deviceFrameCount_ = 0;
};

}  // namespace truetake
