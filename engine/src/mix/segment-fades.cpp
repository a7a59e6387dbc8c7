#include "mix/segment-fades.h"

#include "dsp/units.h"
#include "dsp/vector-math.h"
#include "mix/fade-curve.h"

namespace truetake {
namespace {

constexpr double kCrossfadeMs = 10;
// One period of the lowest voice, 65 Hz.
constexpr double kMaxPitchPeriodMs = 16;
// The two sides of a join are rounded to frames separately.
constexpr int64_t kJoinToleranceFrames = 1;

int64_t getFileEndFrame(const MixSegment& segment) {
  return segment.fileStartFrame + segment.reader->getFrameCount();
}

void assignEdgeFades(MixSegment& segment, int sampleRate) {
  const int64_t startFrame = std::max(segment.fadeIn.startFrame, segment.fileStartFrame);
  const int64_t endFrame = std::min(segment.fadeOut.endFrame, getFileEndFrame(segment));
  const int64_t fadeFrameCount = convertMsToFrames(kEdgeFadeMs, sampleRate);
  segment.fadeIn = {startFrame, startFrame + fadeFrameCount};
  segment.fadeOut = {endFrame - fadeFrameCount, endFrame};
}

// A negative correlation counts as 0, because compensating for it would need an unbounded gain.
float measureCorrelation(const MixSegment& first, const MixSegment& second, FrameRange range) {
  const auto frameCount = static_cast<size_t>(range.getFrameCount());
  std::vector<float> firstFrames(frameCount);
  std::vector<float> secondFrames(frameCount);
  first.reader->readMonoFrames(range.startFrame - first.fileStartFrame, firstFrames.data(), frameCount);
  second.reader->readMonoFrames(range.startFrame - second.fileStartFrame, secondFrames.data(), frameCount);
  const float norm = std::sqrt(computeDotProduct(firstFrames.data(), firstFrames.data(), frameCount) *
                               computeDotProduct(secondFrames.data(), secondFrames.data(), frameCount));
  if (!std::isnormal(norm)) return 1;
  return std::clamp(computeDotProduct(firstFrames.data(), secondFrames.data(), frameCount) / norm, 0.0f,
                    1.0f);
}

void assignCrossfade(MixSegment& outgoing, MixSegment& incoming, FrameRange range) {
  outgoing.fadeOut = incoming.fadeIn = range;
  outgoing.fadeOutCorrelation = incoming.fadeInCorrelation = measureCorrelation(outgoing, incoming, range);
}

// Returns `segment` delayed by at least the length of `range`, such that the two are in phase within it.
MixSegment createContinuation(const MixSegment& segment, FrameRange range, int sampleRate) {
  MixSegment continuation = segment;
  const int64_t minStartFrame = segment.fileStartFrame + range.getFrameCount() + kJoinToleranceFrames;
  std::vector<float> correlations;
  for (int64_t delay = 0; delay < convertMsToFrames(kMaxPitchPeriodMs, sampleRate); ++delay) {
    continuation.fileStartFrame = minStartFrame + delay;
    correlations.push_back(measureCorrelation(segment, continuation, range));
  }
  continuation.fileStartFrame =
      minStartFrame + (std::max_element(correlations.begin(), correlations.end()) - correlations.begin());
  return continuation;
}

struct Join {
  MixSegment* outgoing;
  MixSegment* incoming;
};

// Each edge is part of at most one join.
std::vector<Join> findJoins(std::vector<MixSegment>& segments) {
  std::vector<Join> joins;
  std::vector<MixSegment*> candidates;
  for (MixSegment& segment : segments) candidates.push_back(&segment);
  for (MixSegment& outgoing : segments) {
    const auto match = std::find_if(candidates.begin(), candidates.end(), [&](const MixSegment* incoming) {
      return incoming != &outgoing &&
             std::abs(incoming->fadeIn.startFrame - outgoing.fadeOut.endFrame) <= kJoinToleranceFrames;
    });
    if (match == candidates.end()) continue;
    joins.push_back({&outgoing, *match});
    candidates.erase(match);
  }
  return joins;
}

}  // namespace

void assignSegmentFades(std::vector<MixSegment>& segments, int sampleRate) {
  for (MixSegment& segment : segments) assignEdgeFades(segment, sampleRate);
  std::erase_if(segments, [](const MixSegment& segment) {
    return segment.fadeOut.endFrame <= segment.fadeIn.startFrame;
  });

  const int64_t fadeFrameCount = convertMsToFrames(kCrossfadeMs, sampleRate);
  std::vector<MixSegment> continuations;
  for (const auto& [outgoing, incoming] : findJoins(segments)) {
    // The crossfade must lie where both files have audio.
    const int64_t minStartFrame = incoming->fileStartFrame;
    const int64_t maxStartFrame = getFileEndFrame(*outgoing) - fadeFrameCount;
    if (minStartFrame <= maxStartFrame) {
      const int64_t startFrame =
          std::clamp(incoming->fadeIn.startFrame - fadeFrameCount / 2, minStartFrame, maxStartFrame);
      assignCrossfade(*outgoing, *incoming, {startFrame, startFrame + fadeFrameCount});
    } else {
      // The files do not overlap, so the outgoing one is extended by a repeat of its last pitch periods.
      const FrameRange lastRange{minStartFrame - fadeFrameCount, minStartFrame};
      MixSegment& continuation =
          continuations.emplace_back(createContinuation(*outgoing, lastRange, sampleRate));
      assignCrossfade(*outgoing, continuation, lastRange);
      assignCrossfade(continuation, *incoming, {minStartFrame, minStartFrame + fadeFrameCount});
    }
  }
  segments.insert(segments.end(), continuations.begin(), continuations.end());
}

}  // namespace truetake
