#include "playback/render-thread.h"

#include <chrono>

#include "dsp/units.h"

namespace truetake {
namespace {

// The audio thread cannot wake another thread without a system call, so this one polls.
constexpr std::chrono::milliseconds kPollInterval(5);
// A device that starts fills its own buffer in one burst of callbacks.
constexpr double kStartMarginMs = 200;

static_assert(kMixChannelCount == kOutputChannelCount);

}  // namespace

RenderThread::RenderThread(PlaybackSource& source, int sourceSampleRate, OutputStream& output,
                           double marginMs)
    : source_(source),
      output_(output),
      resampler_(sourceSampleRate, output.getSampleRate(), kMixChannelCount, Resampler::Profile::LowLatency) {
  fillOutput(kStartMarginMs);
  thread_ = std::thread([this, marginMs] {
    while (!isStopping_) {
      fillOutput(marginMs);
      std::this_thread::sleep_for(kPollInterval);
    }
  });
}

RenderThread::~RenderThread() {
  isStopping_ = true;
  thread_.join();
}

void RenderThread::fillOutput(double marginMs) {
  const int64_t targetFrameCount =
      kMaxCallbackFrameCount + convertMsToFrames(marginMs, output_.getSampleRate());
  while (!isStopping_ && output_.getBufferedFrameCount() < targetFrameCount) {
    while (unwrittenSamples_.empty()) {
      resampler_.resampleFrames(source_.renderBlock().data(), kMixBlockFrameCount, unwrittenSamples_);
    }
    if (!output_.writeFrames(unwrittenSamples_.data(), std::ssize(unwrittenSamples_) / kMixChannelCount))
      return;
    unwrittenSamples_.clear();
  }
}

}  // namespace truetake
