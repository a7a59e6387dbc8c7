#include "device/output-stream.h"

#include <algorithm>

#include "dsp/units.h"
#include "mix/fade-curve.h"

namespace truetake {
namespace {

// Half a period of a 50 Hz bass note, which a shorter fade would turn into a thump.
constexpr double kFadeOutMs = 10;

}  // namespace

OutputStream::OutputStream(int sampleRate)
    : sampleRate_(sampleRate),
      samples_(kOutputChannelCount * convertMsToFrames(kCapacityMs, sampleRate)),
      clock_(sampleRate) {}

int64_t OutputStream::getBufferedFrameCount() const {
  return samples_.getWrittenCount() / kOutputChannelCount - (deviceFrameCount_ + advanceFrameCount_);
}

bool OutputStream::writeFrames(const float* frames, int64_t frameCount) {
  if (samples_.getWritableCount() < kOutputChannelCount * frameCount) return false;
  samples_.writeElements(frames, kOutputChannelCount * frameCount);
  return true;
}

void OutputStream::renderOutput(float* frames, int frameCount, int64_t presentationTimeNs) {
  std::fill_n(frames, kOutputChannelCount * frameCount, 0.0f);
  readDueFrames(frames, frameCount);
  if (isFadingOut_) applyFadeOut(frames, frameCount);

  const CallbackRecord record = {deviceFrameCount_, frameCount, presentationTimeNs};
  if (records_.getWritableCount() > 0) records_.writeElements(&record, 1);
  deviceFrameCount_ += frameCount;
}

void OutputStream::readDueFrames(float* frames, int64_t frameCount) {
  // All of these count samples from the start of the stream.
  const int64_t dueStart = kOutputChannelCount * (deviceFrameCount_ + advanceFrameCount_);
  const int64_t copyEnd = std::min(dueStart + kOutputChannelCount * frameCount, samples_.getWrittenCount());
  const int64_t overdueCount = std::min(dueStart, copyEnd) - samples_.getReadCount();
  if (overdueCount > 0) samples_.skipElements(overdueCount);

  const int64_t copyStart = samples_.getReadCount();
  if (copyStart < copyEnd) samples_.readElements(frames + (copyStart - dueStart), copyEnd - copyStart);
}

void OutputStream::applyFadeOut(float* frames, int frameCount) {
  const int64_t startFrame = deviceFrameCount_;
  const int64_t fadeFrameCount = convertMsToFrames(kFadeOutMs, sampleRate_);
  if (fadeEndFrame_ == kNoFrame) fadeEndFrame_ = startFrame + fadeFrameCount;
  const FrameRange fade = {fadeEndFrame_ - fadeFrameCount, fadeEndFrame_};
  for (int index = 0; index < kOutputChannelCount * frameCount; ++index) {
    frames[index] *= getFadeOutGain(fade, startFrame + index / kOutputChannelCount);
  }
}

void OutputStream::updateClock(double nowMs) {
  const int64_t deviceFrameCount = deviceFrameCount_;
  while (const auto record = records_.readElement()) clock_.addRecord(*record);
  startTimeMs_ = clock_.getOriginMs().value_or(nowMs - convertFramesToMs(deviceFrameCount, sampleRate_));

  const int64_t elapsedFrameCount = convertMsToFrames(nowMs - startTimeMs_, sampleRate_);
  // A revised estimate never moves the playhead backwards.
  heardFrameCount_ =
      std::max(heardFrameCount_, std::min({elapsedFrameCount, deviceFrameCount, fadeEndFrame_.load()}));
}

double OutputStream::getHeardMs() const {
  return convertFramesToMs(heardFrameCount_ + advanceFrameCount_, sampleRate_);
}

void OutputStream::setAdvanceMs(double advanceMs) {
  advanceFrameCount_ = convertMsToFrames(advanceMs, sampleRate_);
}

}  // namespace truetake
