// Collects the peaks that the inputLevel event reports.
#pragma once

#include <span>

#include "command-table.h"

namespace truetake {

class InputMeter {
 public:
  InputMeter(int sampleRate, const EventSink& emitEvent) : sampleRate_(sampleRate), emitEvent_(emitEvent) {}

  // Everything that the microphone delivers, also before the take starts.
  void addCapturedFrames(std::span<const float> frames);
  // Frames of the take. A new passNumber first emits what remains of the previous pass.
  void addRecordedFrames(int passNumber, std::span<const float> frames);
  void emitLevel();

 private:
  int sampleRate_;
  const EventSink& emitEvent_;
  float peak_ = 0;
  int passNumber_ = 1;
  int64_t recordedFrameCount_ = 0;
  Value::Array bucketPeaks_;
  float openBucketPeak_ = 0;
  int64_t openBucketFrameCount_ = 0;
};

}  // namespace truetake
