#include "tuning/pitch-tracker.h"

#include "dsp/viterbi.h"
#include "tuning/pitch-units.h"
#include "tuning/reference-levels.h"
#include "tuning/vocal-range.h"

namespace truetake {
namespace {

// Costs are in units of a candidate's score. Noise scores below this threshold, and a breathy vowel above.
constexpr float kVoicingThreshold = 0.4f;
// The threshold rises for a frame that is far below the reference level, and passes 1 at 26 dB.
constexpr float kQuietDeficitDb = 21;
constexpr float kQuietCostPerDb = 0.12f;

// A single frame that disagrees with its neighbours changes neither the voicing nor the octave.
constexpr float kVoicingChangeCost = 0.4f;
constexpr float kJumpCostPerOctave = 1;

// A melody mostly stays within half an octave of its centre. The cost beyond that is limited, so that a
// clear note is found at any distance.
constexpr double kRangeRadiusCents = 600;
constexpr double kRangeCostPerOctave = 0.3;
constexpr double kMaxRangeCost = 0.18;

// No voice glides this far in one frame. It has changed register, and a new segment starts.
constexpr float kMaxGlideCentsPerFrame = 400;

// State 0 is unvoiced, and state i + 1 is candidate i.
constexpr size_t kUnvoicedState = 0;

const PitchCandidate& getCandidate(const CandidateFrame& frame, size_t state) {
  return frame.candidates[state - 1];
}

std::vector<uint8_t> selectStates(const std::vector<CandidateFrame>& frames) {
  const std::vector<float> referenceLevelsDb = computeReferenceLevelsDb(frames);
  const std::vector<float> rangeCentersCents = computeRangeCentersCents(frames, referenceLevelsDb);

  const auto countStates = [&](size_t frame) { return frames[frame].candidateCount + 1; };
  const auto getStateCost = [&](size_t frame, size_t state) -> double {
    if (state == kUnvoicedState) {
      const float deficitDb = referenceLevelsDb[frame] - frames[frame].levelDb;
      return -kVoicingThreshold - kQuietCostPerDb * std::max(deficitDb - kQuietDeficitDb, 0.0f);
    }
    const PitchCandidate& candidate = getCandidate(frames[frame], state);
    const double excessCents = std::abs(candidate.cents - rangeCentersCents[frame]) - kRangeRadiusCents;
    return std::clamp(kRangeCostPerOctave / kCentsPerOctave * excessCents, 0.0, kMaxRangeCost) -
           candidate.score;
  };
  const auto getTransitionCost = [&](size_t frame, size_t previousState, size_t state) -> double {
    if (previousState == kUnvoicedState || state == kUnvoicedState) {
      return previousState == state ? 0 : kVoicingChangeCost;
    }
    const float jumpCents =
        getCandidate(frames[frame], state).cents - getCandidate(frames[frame - 1], previousState).cents;
    return kJumpCostPerOctave / kCentsPerOctave * std::abs(jumpCents);
  };
  return findCheapestPath<kMaxCandidateCount + 1>(frames.size(), countStates, getStateCost,
                                                  getTransitionCost);
}

}  // namespace

std::vector<VoicedSegment> trackPitch(const std::vector<CandidateFrame>& frames) {
  const std::vector<uint8_t> states = selectStates(frames);
  std::vector<VoicedSegment> segments;
  for (size_t frame = 0; frame < states.size(); ++frame) {
    if (states[frame] == kUnvoicedState) continue;
    const float cents = getCandidate(frames[frame], states[frame]).cents;
    const bool isContinuation = frame > 0 && states[frame - 1] != kUnvoicedState &&
                                std::abs(cents - segments.back().frameCents.back()) <= kMaxGlideCentsPerFrame;
    if (!isContinuation) segments.emplace_back().firstFrame = frame;
    segments.back().frameCents.push_back(cents);
  }
  return segments;
}

}  // namespace truetake
