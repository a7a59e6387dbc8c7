#include "tuning/take-analysis.h"

#include "support/parallel.h"
#include "tuning/pitch-marks.h"
#include "tuning/pitch-tracker.h"

namespace truetake {
namespace {

// The share of the analysis time that precedes the marks.
constexpr double kTrackingProgress = 0.5;
// The first and last cycles of a segment stay in place, so fewer than three cannot be tuned.
constexpr size_t kMinMarkCount = 3;

// The periods of the marks are more exact than the tracker's pitch.
std::vector<float> measureFrameCents(const VoicedSegment& segment, int sampleRate) {
  std::vector<float> markCents;
  for (const PitchMark& mark : segment.marks) {
    markCents.push_back(static_cast<float>(mark.getCents(sampleRate)));
  }
  return averageOverFrames(segment, markCents, sampleRate);
}

}  // namespace

std::vector<VoicedSegment> analyzePitch(const PcmReader& take, int threadCount, const Job& job) {
  std::vector<VoicedSegment> segments =
      trackPitch(findPitchCandidates(take, threadCount, job.createStage(0, kTrackingProgress)));

  const Job markJob = job.createStage(kTrackingProgress, 1);
  runInParallel(segments.size(), threadCount, [&](size_t index, int) {
    markJob.reportProgress(static_cast<double>(index) / static_cast<double>(segments.size()));
    const size_t limitFrame = index + 1 < segments.size() ? segments[index + 1].firstFrame : SIZE_MAX;
    segments[index].marks = findPitchMarks(take, segments[index], limitFrame, job);
  });
  std::erase_if(segments, [](const VoicedSegment& segment) { return segment.marks.size() < kMinMarkCount; });

  for (VoicedSegment& segment : segments) {
    segment.frameCents = measureFrameCents(segment, take.getFormat().sampleRate);
  }
  return segments;
}

}  // namespace truetake
