#include "tuning/target-notes.h"

#include <cmath>

#include "dsp/viterbi.h"

namespace truetake {
namespace {

constexpr float kCentsPerSemitone = 100;
constexpr float kNoteChangeCost = 1;
// A held note wavers by this much. Within it, the cost is so low that only a lasting offset changes the
// note: 10 cents past the midpoint for a third of a second.
constexpr float kAmbiguousCents = 14;
constexpr float kAmbiguousCostPerCent = 0.003f;
// Beyond it, one frame is enough.
constexpr float kWrongNoteCostPerCent = 0.5f;

// The scale notes below and above a pitch, in cents.
using NotePair = std::array<float, 2>;

NotePair findAdjacentNotes(float cents, PitchClassSet scaleNotes) {
  auto lower = static_cast<size_t>(cents / kCentsPerSemitone);
  size_t upper = lower + 1;
  while (!scaleNotes[lower % scaleNotes.size()]) --lower;
  while (!scaleNotes[upper % scaleNotes.size()]) ++upper;
  return {static_cast<float>(lower) * kCentsPerSemitone, static_cast<float>(upper) * kCentsPerSemitone};
}

}  // namespace

std::vector<float> selectTargetNotes(const std::vector<float>& frameCents, PitchClassSet scaleNotes) {
  std::vector<NotePair> notes;
  for (const float cents : frameCents) notes.push_back(findAdjacentNotes(cents, scaleNotes));

  const auto countStates = [&](size_t frame) { return notes[frame].size(); };
  const auto getStateCost = [&](size_t frame, size_t state) {
    const float halfIntervalCents = (notes[frame][1] - notes[frame][0]) / 2;
    const float centsPastMidpoint = std::abs(frameCents[frame] - notes[frame][state]) - halfIntervalCents;
    return kAmbiguousCostPerCent * std::max(centsPastMidpoint, 0.0f) +
           kWrongNoteCostPerCent * std::max(centsPastMidpoint - kAmbiguousCents, 0.0f);
  };
  const auto getTransitionCost = [&](size_t frame, size_t previousState, size_t state) {
    return notes[frame - 1][previousState] == notes[frame][state] ? 0 : kNoteChangeCost;
  };
  const std::vector<uint8_t> path =
      findCheapestPath<2>(notes.size(), countStates, getStateCost, getTransitionCost);

  std::vector<float> targetCents(path.size());
  for (size_t frame = 0; frame < path.size(); ++frame) targetCents[frame] = notes[frame][path[frame]];
  return targetCents;
}

}  // namespace truetake
