// Delays audio by a fraction of a sample. Rounding a delay instead would add jitter to every cycle.
#pragma once

#include <cstddef>
#include <span>

namespace truetake {

// Keeps the response flat to 17 kHz at 44.1 kHz.
constexpr size_t kDelayTapCount = 16;

// Sets output[i] to the signal at samples + i - delay, reading kDelayTapCount / 2 samples to either side.
void readDelayedSamples(const float* samples, double delay, std::span<float> output);

}  // namespace truetake
