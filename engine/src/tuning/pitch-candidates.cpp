#include "tuning/pitch-candidates.h"

#include <algorithm>

#include "dsp/units.h"
#include "support/parallel.h"
#include "tuning/correlogram.h"
#include "tuning/parabolic-peak.h"
#include "tuning/pitch-units.h"

namespace truetake {
namespace {

constexpr double kTrackingRateHz = 11025;
constexpr double kTrackingCutoffHz = 1500;
constexpr size_t kFramesPerTask = 100;
constexpr float kMinCorrelation = 0.2f;
constexpr double kPenaltyPerOctave = 0.02;
constexpr float kSubharmonicPenalty = 0.1f;
constexpr float kSubharmonicRange = 0.2f;

CandidateFrame findFrameCandidates(const Correlogram& correlogram, size_t frameOffset, double sampleRate) {
  const std::vector<float> correlations = correlogram.computeCorrelations(frameOffset);
  const double maxCents = convertHzToCents(kMaxPitchHz);
  std::vector<PitchCandidate> peaks;
  float bestHeight = 0;
  for (auto lag = static_cast<size_t>(sampleRate / kMaxPitchHz); lag + 1 < correlations.size(); ++lag) {
    const float height = correlations[lag];
    if (height < kMinCorrelation || height <= correlations[lag - 1] || height < correlations[lag + 1])
      continue;
    const ParabolicPeak peak = fitParabolicPeak(correlations[lag - 1], height, correlations[lag + 1]);
    const double cents = convertHzToCents(sampleRate / (static_cast<double>(lag) + peak.offset));
    double score = peak.height - kPenaltyPerOctave * (maxCents - cents) / kCentsPerOctave;
    score -= kSubharmonicPenalty * std::clamp(1 - (peak.height - bestHeight) / kSubharmonicRange, 0.0f, 1.0f);
    bestHeight = std::max(bestHeight, peak.height);
    peaks.push_back({static_cast<float>(cents), static_cast<float>(score)});
  }
  std::stable_sort(peaks.begin(), peaks.end(), [](const PitchCandidate& first, const PitchCandidate& second) {
    return first.score > second.score;
  });

  CandidateFrame frame = {};
  frame.levelDb = static_cast<float>(convertGainToDb(std::sqrt(correlogram.computePower(frameOffset))));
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
