// The cheapest sequence of states through a run of frames.
#pragma once

#include <algorithm>
#include <array>
#include <cstdint>
#include <limits>
#include <vector>

namespace truetake {

// Returns one state for each frame. The callbacks are countStates(frame), from 1 to MaxStateCount,
// getStateCost(frame, state) and getTransitionCost(frame, previousState, state).
template <size_t MaxStateCount, typename StateCounter, typename StateCost, typename TransitionCost>
std::vector<uint8_t> findCheapestPath(size_t frameCount, StateCounter countStates, StateCost getStateCost,
                                      TransitionCost getTransitionCost) {
  if (frameCount == 0) return {};
  std::vector<std::array<uint8_t, MaxStateCount>> predecessors(frameCount);
  std::array<double, MaxStateCount> costs = {};
  for (size_t state = 0; state < countStates(0); ++state) costs[state] = getStateCost(0, state);

  for (size_t frame = 1; frame < frameCount; ++frame) {
    const std::array<double, MaxStateCount> previousCosts = costs;
    for (size_t state = 0; state < countStates(frame); ++state) {
      double minCost = std::numeric_limits<double>::infinity();
      for (size_t previousState = 0; previousState < countStates(frame - 1); ++previousState) {
        const double cost = previousCosts[previousState] + getTransitionCost(frame, previousState, state);
        if (cost >= minCost) continue;
        minCost = cost;
        predecessors[frame][state] = static_cast<uint8_t>(previousState);
      }
      costs[state] = minCost + getStateCost(frame, state);
    }
  }

  std::vector<uint8_t> path(frameCount);
  const double* cheapest = std::min_element(costs.data(), costs.data() + countStates(frameCount - 1));
  path.back() = static_cast<uint8_t>(cheapest - costs.data());
  for (size_t frame = frameCount - 1; frame > 0; --frame) path[frame - 1] = predecessors[frame][path[frame]];
  return path;
}

}  // namespace truetake
