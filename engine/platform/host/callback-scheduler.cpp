#include "callback-scheduler.h"

#include "dsp/units.h"

namespace truetake {

CallbackScheduler::CallbackScheduler(StreamDirection direction, int sampleRate,
                                     const VirtualSettings& settings, VirtualClock& clock)
    : direction_(direction),
      sampleRate_(sampleRate),
      settings_(settings),
      clock_(clock),
      // A fixed seed for each direction makes sizes and jitter repeatable.
      random_(static_cast<unsigned>(direction)) {
  clock_.setStreamTimeMs(direction_, 0);
  injectGap(direction_ == StreamDirection::Output ? settings_.outputStartDelayMs
                                                  : settings_.inputStartDelayMs);
}

std::optional<VirtualBuffer> CallbackScheduler::waitForBuffer() {
  const double timeMs = convertFramesToMs(nextFrame_, sampleRate_);
  clock_.setStreamTimeMs(direction_, timeMs);
  if (!clock_.waitForTime(timeMs)) return std::nullopt;

  VirtualBuffer buffer = {.frameCount = chooseFrameCount(timeMs), .timeNs = createTimestampNs(timeMs)};
  if (gapFrameCount_ > 0) {
    buffer.isLost = true;
    buffer.frameCount = static_cast<int>(std::min<int64_t>(buffer.frameCount, gapFrameCount_));
    gapFrameCount_ -= buffer.frameCount;
  }
  nextFrame_ += buffer.frameCount;
  return buffer;
}

void CallbackScheduler::runCallback(StreamCallback& callback, const VirtualBuffer& buffer, float* frames) {
  if (buffer.isLost) return;
  const bool isOutput = direction_ == StreamDirection::Output;
  const auto isEngineReady = [&] {
    return isOutput ? callback.canRenderOutput(buffer.frameCount)
                    : callback.canCaptureInput(buffer.frameCount);
  };
  const auto callEngine = [&] {
    if (isOutput) return callback.renderOutput(frames, buffer.frameCount, buffer.timeNs);
    callback.captureInput(frames, buffer.frameCount, buffer.timeNs);
  };
  if (settings_.isClockFreeRunning || clock_.waitUntil(isEngineReady)) {
    profiler_.profileCallback(callEngine, !isEngineReady());
  }
}

void CallbackScheduler::injectGap(double durationMs) {
  gapFrameCount_ += convertMsToFrames(durationMs, sampleRate_);
}

int CallbackScheduler::chooseFrameCount(double timeMs) {
  const int frameCount = settings_.isCallbackSizeVaried
                             ? std::uniform_int_distribution(1, settings_.framesPerCallback)(random_)
                             : settings_.framesPerCallback;
  const double framesToLimit = std::round((clock_.getLimitMs() - timeMs) * sampleRate_ / 1000);
  return static_cast<int>(std::clamp<double>(framesToLimit, 1, frameCount));
}

int64_t CallbackScheduler::createTimestampNs(double timeMs) {
  if (timeMs < settings_.timestampDelayMs) return StreamCallback::kUnknownTimeNs;
  const double latencyMs =
      direction_ == StreamDirection::Output ? settings_.outputLatencyMs : -settings_.inputLatencyMs;
  const double jitterMs = settings_.timestampJitterMs * std::uniform_real_distribution(-1.0, 1.0)(random_);
  return clock_.convertToUptimeNs(timeMs + latencyMs + jitterMs);
}

}  // namespace truetake
