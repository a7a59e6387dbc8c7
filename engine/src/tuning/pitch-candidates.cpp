#include "tuning/pitch-candidates.h"

#include <algorithm>

#include "dsp/units.h"
#include "support/parallel.h"
#include "tuning/correlogram.h"
#include "tuning/peak-interpolation.h"
#include "tuning/pitch-units.h"

namespace truetake {
namespace {

// The lowest harmonics carry the period, and stay aligned through a glide. Above them noise gains.
constexpr double kTrackingCutoffHz = 1500;
constexpr double kTrackingRateHz = 8000;
// One second, whose buffers fit a core's cache.
constexpr size_t kFramesPerTask = 100;
// A lower peak could never outweigh the tracker's unvoiced state.
constexpr float kMinCorrelation = 0.2f;

// A periodic signal correlates at every multiple of its period. A peak loses up to this share of its
// height unless it improves on every shorter lag.
constexpr float kMultiplePenalty = 0.35f;
// It keeps its full height if it removes this share of the aperiodicity that the shorter lags leave,
// plus a margin for the error of interpolation.
constexpr float kRequiredImprovement = 0.5f;
constexpr float kHeightMargin = 0.005f;
// In the bass the margin is wider: a bass note that leaks in at -20 dB raises a peak there by 0.02.
constexpr double kMaxBassHz = 140;
constexpr float kBassHeightMargin = 0.04f;

// Noise through a narrow formant, as in a breath or a whisper, correlates for a few milliseconds. So a
// shorter period must also correlate at its first multiple beyond this lag.
constexpr double kConfirmationLagMs = 5;
// Jitter lowers the peak of a real voice there by up to this much.
constexpr float kConfirmationMargin = 0.1f;

float computeMultiplePenalty(double frequencyHz, float height, float shorterLagHeight) {
  const float margin = frequencyHz < kMaxBassHz ? kBassHeightMargin : kHeightMargin;
  const float requiredGain = kRequiredImprovement * (1 - shorterLagHeight) + margin;
  const float shortfall = std::clamp(1 - (height - shorterLagHeight) / requiredGain, 0.0f, 1.0f);
  return kMultiplePenalty * shorterLagHeight * shortfall;
}

float computeDecayPenalty(const std::vector<float>& correlations, double period, float height,
                          double sampleRate) {
  const double lag = period * std::ceil(kConfirmationLagMs / 1000 * sampleRate / period);
  const float* peak = &correlations[static_cast<size_t>(std::lround(lag))];
  const float confirmedHeight = *peak > 0 ? interpolatePeakHeight(peak) : 0;
  return std::max(height - confirmedHeight - kConfirmationMargin, 0.0f);
}

CandidateFrame findFrameCandidates(const Correlogram& correlogram, size_t frameOffset, double sampleRate) {
  const std::vector<float> correlations = correlogram.computeCorrelations(frameOffset);
  const auto minLag = static_cast<size_t>(sampleRate / kMaxPitchHz);
  const auto maxLag = static_cast<size_t>(sampleRate / kMinPitchHz);
  std::vector<PitchCandidate> peaks;
  peaks.reserve(maxLag / 2);
  float shorterLagHeight = 0;
  for (size_t lag = minLag; lag <= maxLag; ++lag) {
    const float* peak = &correlations[lag];
    const bool isPeak = peak[0] >= kMinCorrelation && peak[0] > peak[-1] && peak[0] >= peak[1];
    if (!isPeak) continue;
    const double period = static_cast<double>(lag) + interpolatePeakOffset(peak);
    const double frequencyHz = sampleRate / period;
    if (frequencyHz > kMaxPitchHz) continue;
    const float height = std::min(interpolatePeakHeight(peak), 1.0f);
    const float score = height - computeMultiplePenalty(frequencyHz, height, shorterLagHeight) -
                        computeDecayPenalty(correlations, period, height, sampleRate);
    peaks.push_back({static_cast<float>(convertHzToCents(frequencyHz)), score});
    shorterLagHeight = std::max(shorterLagHeight, height);
  }
  std::stable_sort(peaks.begin(), peaks.end(), [](const PitchCandidate& first, const PitchCandidate& second) {
    return first.score > second.score;
  });

  CandidateFrame frame = {};
  frame.levelDb = static_cast<float>(convertGainToDb(correlogram.computeRms(frameOffset)));
  frame.candidateCount = std::min(peaks.size(), kMaxCandidateCount);
  std::copy_n(peaks.begin(), frame.candidateCount, frame.candidates.begin());
  return frame;
}

}  // namespace

std::vector<CandidateFrame> findPitchCandidates(const PcmReader& take, int threadCount, const Job& job) {
  const LowBandReader reader(take, kTrackingRateHz, kTrackingCutoffHz);
  std::vector<CandidateFrame> frames(countPitchFrames(take.getFrameCount(), take.getFormat().sampleRate));
  const size_t taskCount = (frames.size() + kFramesPerTask - 1) / kFramesPerTask;
  runInParallel(taskCount, threadCount, [&](size_t taskIndex, int) {
    job.reportProgress(static_cast<double>(taskIndex) / static_cast<double>(taskCount));
    const size_t firstFrame = taskIndex * kFramesPerTask;
    const size_t frameCount = std::min(kFramesPerTask, frames.size() - firstFrame);
    const Correlogram correlogram(reader, firstFrame, frameCount);
    for (size_t offset = 0; offset < frameCount; ++offset) {
      frames[firstFrame + offset] = findFrameCandidates(correlogram, offset, reader.getSampleRate());
    }
  });
  return frames;
}

}  // namespace truetake
