#include "recording/recorder.h"

#include <algorithm>

namespace truetake {
namespace {

// The longest disk stall that loses nothing. It bounds the writer's queue to 12 MB.
constexpr double kMaxUnwrittenMs = 60000;

}  // namespace

Recorder::Recorder(RecordingPlan plan, InputStream& input, OutputStream& output, const EventSink& emitEvent)
    : plan_(std::move(plan)),
      gapFiller_(input),
      aligner_(gapFiller_.getClock(), input.getSampleRate(), output, plan_.startDelayMs),
      resampler_(input.getSampleRate(), plan_.sampleRate, 1, Resampler::Profile::FullBandwidth),
      meter_(plan_.sampleRate, emitEvent),
      writer_(plan_, emitEvent) {}

void Recorder::processInput() {
  if (convertFramesToMs(writer_.getUnwrittenFrameCount(), plan_.sampleRate) > kMaxUnwrittenMs) return;
  readCapturedFrames();
  if (aligner_.isSettled()) recordCapturedFrames();
}

void Recorder::flushInput() {
  readCapturedFrames();
  gapFiller_.flushFrames(capturedFrames_);
  recordCapturedFrames();
  std::vector<float> frames;
  resampler_.flushFrames(frames);
  recordFrames(frames);
  meter_.emitLevel();
}

void Recorder::readCapturedFrames() {
  const size_t meteredCount = capturedFrames_.size();
  gapFiller_.readFrames(capturedFrames_);
  meter_.addCapturedFrames(std::span(capturedFrames_).subspan(meteredCount));
}

void Recorder::recordCapturedFrames() {
  aligner_.alignFrames(capturedFrames_);
  std::vector<float> frames;
  resampler_.resampleFrames(capturedFrames_.data(), capturedFrames_.size(), frames);
  capturedFrames_.clear();
  recordFrames(frames);
}

void Recorder::recordFrames(std::span<const float> frames) {
  while (!frames.empty() && !isAtDurationLimit()) {
    const int passNumber = static_cast<int>(recordedFrameCount_ / plan_.passFrameCount) + 1;
    const int64_t passEndFrame = std::min(passNumber * plan_.passFrameCount, plan_.maxFrameCount);
    const size_t count = std::min(frames.size(), static_cast<size_t>(passEndFrame - recordedFrameCount_));
    writer_.appendFrames(passNumber, frames.first(count));
    meter_.addRecordedFrames(passNumber, frames.first(count));
    recordedFrameCount_ += static_cast<int64_t>(count);
    frames = frames.subspan(count);
  }
}

}  // namespace truetake
