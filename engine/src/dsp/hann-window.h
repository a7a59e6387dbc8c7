// The Hann window.
#pragma once

#include <cmath>
#include <numbers>
#include <vector>

namespace truetake {

// Symmetric and without zeros at its ends. The weights sum to length / 2.
inline std::vector<float> createHannWindow(size_t length) {
  std::vector<float> weights(length);
  for (size_t index = 0; index < length; ++index) {
    const double sine =
        std::sin(std::numbers::pi * (static_cast<double>(index) + 0.5) / static_cast<double>(length));
    weights[index] = static_cast<float>(sine * sine);
  }
  return weights;
}

}  // namespace truetake
