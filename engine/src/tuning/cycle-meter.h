// Measurements of one glottal cycle. `center` points at its middle.
#pragma once

#include <vector>

namespace truetake {

// The periods of audio that must exist to either side of `center`.
constexpr int kCycleContextPeriodCount = 3;

// Keeps its buffers between calls, so each thread needs its own.
class CycleMeter {
 public:
  // Returns the lag near expectedPeriod at which the two periods around `center` repeat most exactly.
  double measurePeriod(const float* center, double expectedPeriod);

 private:
  std::vector<float> window_;
  std::vector<float> windowed_;
  std::vector<float> correlations_;
};

struct CycleShape {
  // The distance in samples from `center` towards the glottal pulse.
  float pulseOffset;
  // 0 for a sinusoid, rising to 1 for a cycle that is rich in harmonics.
  float brightness;
};

CycleShape measureCycleShape(const float* center, double period);

}  // namespace truetake
