// Turns captured frames into a take: fills gaps, aligns, converts the sample rate and divides it into passes.
// The transport calls it; only the constructor and finishTake wait for the disk.
#pragma once

#include "dsp/resampler.h"
#include "recording/gap-filler.h"
#include "recording/input-meter.h"
#include "recording/take-aligner.h"
#include "recording/take-writer.h"

namespace truetake {

class Recorder {
 public:
  Recorder(RecordingPlan plan, InputStream& input, OutputStream& output, const EventSink& emitEvent);

  // Processes the frames captured since the previous call.
  void processInput();
  // Processes every remaining frame. Later input is not part of the take.
  void flushInput();
  std::vector<RecordedPass> finishTake() { return writer_.finishTake(); }

  void emitLevel() { meter_.emitLevel(); }
  int getSampleRate() const { return plan_.sampleRate; }
  bool isAtDurationLimit() const { return recordedFrameCount_ == plan_.maxFrameCount; }
  WriteFailure getWriteFailure() const { return writer_.getFailure(); }

 private:
  void readCapturedFrames();
  void recordCapturedFrames();
  void recordFrames(std::span<const float> frames);

  const RecordingPlan plan_;
  GapFiller gapFiller_;
  TakeAligner aligner_;
  Resampler resampler_;
  InputMeter meter_;
  TakeWriter writer_;
  // At the hardware's rate. They accumulate until the aligner has settled.
  std::vector<float> capturedFrames_;
  int64_t recordedFrameCount_ = 0;
};

}  // namespace truetake
