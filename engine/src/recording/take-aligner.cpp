#include "recording/take-aligner.h"

#include <algorithm>
#include <cmath>

#include "dsp/units.h"
#include "recording/gap-filler.h"

namespace truetake {
namespace {

// Too little to hear as timing. Each correction is a faint tick in the headphones, so they should be rare.
constexpr double kSlipToleranceMs = 2;

}  // namespace

TakeAligner::TakeAligner(const StreamClock& inputClock, int inputSampleRate, OutputStream& output,
                         double startDelayMs)
    : inputClock_(inputClock),
      inputSampleRate_(inputSampleRate),
      output_(output),
      startDelayMs_(startDelayMs) {}

void TakeAligner::alignFrames(std::vector<float>& frames) {
  if (!initialOutputDelayMs_) {
    initialOutputDelayMs_ = measureOutputDelayMs().value_or(0);
    const int64_t startFrame = convertMsToFrames(*initialOutputDelayMs_ + startDelayMs_, inputSampleRate_);
    if (startFrame < 0) frames.insert(frames.begin(), static_cast<size_t>(-startFrame), 0.0f);
    remainingSkipCount_ = std::max<int64_t>(startFrame, 0);
  }
  const int64_t skipCount = std::min<int64_t>(remainingSkipCount_, std::ssize(frames));
  frames.erase(frames.begin(), frames.begin() + static_cast<ptrdiff_t>(skipCount));
  remainingSkipCount_ -= skipCount;
  correctSlip();
}

std::optional<double> TakeAligner::measureOutputDelayMs() const {
  const std::optional<double> outputOriginMs = output_.getClock().getOriginMs();
  const std::optional<double> inputOriginMs = inputClock_.getOriginMs();
  if (!outputOriginMs || !inputOriginMs) return std::nullopt;
  const double delayMs = *outputOriginMs - *inputOriginMs;
  if (std::abs(delayMs) >= kMaxPlausibleDelayMs) return std::nullopt;
  return delayMs;
}

// The causes are an underrun in the hardware, separate sample clocks, and timestamps that came late.
void TakeAligner::correctSlip() {
  const std::optional<double> outputDelayMs = measureOutputDelayMs();
  if (!outputDelayMs) return;
  const double slipMs = *outputDelayMs - *initialOutputDelayMs_;
  const double jitterMs = std::max(inputClock_.getJitterMs(), output_.getClock().getJitterMs());
  if (std::abs(slipMs - correctedSlipMs_) <= kSlipToleranceMs + jitterMs) return;
  output_.setAdvanceMs(slipMs);
  correctedSlipMs_ = slipMs;
}

}  // namespace truetake
