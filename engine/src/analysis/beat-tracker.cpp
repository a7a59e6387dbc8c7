#include "analysis/beat-tracker.h"

#include <cmath>

#include "dsp/viterbi.h"

namespace truetake {
namespace {

// The positions within one period at which the beat can lie: 8 ms apart at 120 BPM.
constexpr size_t kPhaseCount = 64;
// The cost of shifting the grid by one whole period, in onset strength. A drum hit has a strength of about 4,
// so a move to the off-beat and back needs some 25 off-beat hits with nothing on the beat.
constexpr double kShiftCost = 100;
// Most files start on a beat, so onsets in phase with the first count this much more.
constexpr double kStartPhaseWeight = 1.4;
constexpr double kStartPhaseTolerance = 0.05;

// Both phases are indices; the result is in periods, from 0 to 0.5.
double getPhaseDistance(size_t firstPhase, size_t secondPhase) {
  const size_t difference = (firstPhase + kPhaseCount - secondPhase) % kPhaseCount;
  return static_cast<double>(std::min(difference, kPhaseCount - difference)) / kPhaseCount;
}

// The time of the first peak above the envelope's root mean square.
double findFirstOnsetMs(const TimeSeries& onsets) {
  const auto peak =
      std::adjacent_find(onsets.values.begin(), onsets.values.end(),
                         [](float strength, float next) { return strength > 1 && strength >= next; });
  return onsets.startMs + onsets.hopMs * static_cast<double>(peak - onsets.values.begin());
}

// Consecutive periods that cover the file. Phase 0 is that of the first onset.
struct PeriodGrid {
  double originMs;
  double periodMs;

  size_t getPeriodIndex(double timeMs) const { return static_cast<size_t>((timeMs - originMs) / periodMs); }
  double getTimeMs(size_t periodIndex, size_t phase) const {
    return originMs + periodMs * static_cast<double>(periodIndex * kPhaseCount + phase) / kPhaseCount;
  }
};

std::vector<uint8_t> findBeatPhases(const TimeSeries& onsets, const PeriodGrid& grid, size_t periodCount) {
  return findCheapestPath<kPhaseCount>(
      periodCount, [](size_t) { return kPhaseCount; },
      [&](size_t periodIndex, size_t phase) {
        const double weight = getPhaseDistance(phase, 0) < kStartPhaseTolerance ? kStartPhaseWeight : 1;
        return -weight * onsets.getValueAt(grid.getTimeMs(periodIndex, phase));
      },
      [](size_t, size_t previousPhase, size_t phase) {
        return kShiftCost * getPhaseDistance(previousPhase, phase);
      });
}

}  // namespace

std::vector<double> trackBeats(const TimeSeries& onsets, double periodMs, double durationMs) {
  const PeriodGrid grid{.originMs = std::fmod(findFirstOnsetMs(onsets), periodMs) - periodMs,
                        .periodMs = periodMs};
  const std::vector<uint8_t> phases =
      findBeatPhases(onsets, grid, grid.getPeriodIndex(durationMs + periodMs) + 1);

  std::vector<double> beatTimesMs;
  // A drifting phase can wrap around, which leaves a period with no beat or two. So each beat is the time
  // with the local phase that is nearest to one period after the previous beat.
  for (double timeMs = grid.getTimeMs(0, phases[0]); timeMs < durationMs;) {
    // A beat on the file's first sample can be estimated slightly before it.
    if (timeMs > -kStartPhaseTolerance * periodMs) beatTimesMs.push_back(std::max(timeMs, 0.0));
    timeMs += periodMs;
    timeMs += std::remainder(grid.getTimeMs(0, phases[grid.getPeriodIndex(timeMs)]) - timeMs, periodMs);
  }
  return beatTimesMs;
}

}  // namespace truetake
