#include "tuning/pitch-tracker.h"

#include "dsp/viterbi.h"
#include "tuning/pitch-units.h"

namespace truetake {
namespace {

constexpr float kVoicingThreshold = 0.5f;
constexpr float kVoicingChangeCost = 0.4f;
constexpr float kJumpCostPerOctave = 1.0f;
constexpr float kQuietThresholdDb = 25;
constexpr float kQuietPenaltyPerDb = 0.03f;
constexpr float kReferenceDecayDbPerFrame = 0.1f;

// State 0 is unvoiced, and state i + 1 is candidate i.
constexpr size_t kUnvoicedState = 0;

// Returns the peak level around each frame, which decays both forwards and backwards in time.
std::vector<float> computeReferenceLevelsDb(const std::vector<CandidateFrame>& frames) {
  std::vector<float> levelsDb;
  for (const CandidateFrame& frame : frames) levelsDb.push_back(frame.levelDb);
  for (size_t frame = 1; frame < levelsDb.size(); ++frame) {
    levelsDb[frame] = std::max(levelsDb[frame], levelsDb[frame - 1] - kReferenceDecayDbPerFrame);
  }
  for (size_t frame = levelsDb.size(); frame-- > 1;) {
    levelsDb[frame - 1] = std::max(levelsDb[frame - 1], levelsDb[frame] - kReferenceDecayDbPerFrame);
  }
  return levelsDb;
}

}  // namespace

std::vector<VoicedSegment> trackPitch(const std::vector<CandidateFrame>& frames) {
  const std::vector<float> referenceLevelsDb = computeReferenceLevelsDb(frames);
  const auto getCandidate = [&](size_t frame, size_t state) { return frames[frame].candidates[state - 1]; };
  const auto countStates = [&](size_t frame) { return frames[frame].candidateCount + 1; };
  const auto getStateCost = [&](size_t frame, size_t state) {
    if (state != kUnvoicedState) return -getCandidate(frame, state).score;
    const float deficitDb = referenceLevelsDb[frame] - kQuietThresholdDb - frames[frame].levelDb;
    return -kVoicingThreshold - kQuietPenaltyPerDb * std::max(deficitDb, 0.0f);
  };
  const auto getTransitionCost = [&](size_t frame, size_t previousState, size_t state) -> double {
    if (previousState == kUnvoicedState || state == kUnvoicedState) {
      return previousState == state ? 0 : kVoicingChangeCost;
    }
    const float jumpCents = getCandidate(frame, state).cents - getCandidate(frame - 1, previousState).cents;
    return kJumpCostPerOctave / kCentsPerOctave * std::abs(jumpCents);
  };
  const std::vector<uint8_t> path =
      findCheapestPath<kMaxCandidateCount + 1>(frames.size(), countStates, getStateCost, getTransitionCost);

  std::vector<VoicedSegment> segments;
  for (size_t frame = 0; frame < path.size(); ++frame) {
    if (path[frame] == kUnvoicedState) continue;
    if (frame == 0 || path[frame - 1] == kUnvoicedState) segments.emplace_back().firstFrame = frame;
    segments.back().frameCents.push_back(getCandidate(frame, path[frame]).cents);
  }
  return segments;
}

}  // namespace truetake
