// Splits a pitch contour at its turning points.
#pragma once

#include <cmath>
#include <cstddef>
#include <vector>

namespace truetake {

// One rise or fall: half a cycle of vibrato, a scoop, or the glide between two notes.
struct PitchSwing {
  size_t startFrame;
  size_t endFrame;
  float startCents;
  float endCents;

  float getExtentCents() const { return std::abs(endCents - startCents); }
  float getMidpointCents() const { return (startCents + endCents) / 2; }
};

// Returns swings that cover the contour. Each starts at the frame where the previous one ends.
std::vector<PitchSwing> findPitchSwings(const std::vector<float>& frameCents);

}  // namespace truetake
