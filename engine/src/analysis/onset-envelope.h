// The strength of onsets over time, from which tempo and beat times are estimated.
#pragma once

#include <vector>

namespace truetake {

// A function of time in milliseconds, sampled at regular hops.
struct TimeSeries {
  std::vector<float> values;
  double hopMs = 0;
  // The time of values[0].
  double startMs = 0;

  // Interpolates linearly. The value is constant before the first hop and 0 after the last.
  float getValueAt(double timeMs) const;
};

// Keeps the peaks of the flux above its local mean, scaled to a mean square of 1. All 0 for silence.
TimeSeries createOnsetEnvelope(const std::vector<float>& spectralFlux, double hopMs);

}  // namespace truetake
