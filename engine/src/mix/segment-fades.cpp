#include "mix/segment-fades.h"

#include "dsp/units.h"
#include "dsp/vector-math.h"
#include "mix/fade-curve.h"

namespace truetake {
namespace {

constexpr double kCrossfadeMs = 10;
// A shorter crossfade is heard as a click.
constexpr double kMinCrossfadeMs = 2;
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

// Centres the crossfade on the join, then moves and shortens it to lie where both files have audio.
FrameRange findCrossfadeRange(const MixSegment& outgoing, const MixSegment& incoming, int sampleRate) {
  const FrameRange overlap{incoming.fileStartFrame, getFileEndFrame(outgoing)};
  const int64_t frameCount = convertMsToFrames(kCrossfadeMs, sampleRate);
  if (overlap.getFrameCount() <= frameCount) return overlap;
  const int64_t startFrame = std::clamp(incoming.fadeIn.startFrame - frameCount / 2, overlap.startFrame,
                                        overlap.endFrame - frameCount);
  return {startFrame, startFrame + frameCount};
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

void assignCrossfade(MixSegment& outgoing, MixSegment& incoming, int sampleRate) {
  const FrameRange range = findCrossfadeRange(outgoing, incoming, sampleRate);
  if (range.getFrameCount() < convertMsToFrames(kMinCrossfadeMs, sampleRate)) return;
  outgoing.fadeOut = incoming.fadeIn = range;
  outgoing.fadeOutCorrelation = incoming.fadeInCorrelation = measureCorrelation(outgoing, incoming, range);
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
  for (const Join& join : findJoins(segments)) assignCrossfade(*join.outgoing, *join.incoming, sampleRate);
}

}  // namespace truetake
