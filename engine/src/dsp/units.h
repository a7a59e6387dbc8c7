// Conversions between the units that JavaScript uses and those of the signal path.
#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>

namespace truetake {

// The level reported for digital silence, because JSON cannot hold -Infinity.
constexpr double kSilenceDb = -120;

inline double convertDbToGain(double levelDb) {
  return std::pow(10.0, levelDb / 20);
}

inline double convertGainToDb(double gain) {
  return gain > 0 ? std::max(20 * std::log10(gain), kSilenceDb) : kSilenceDb;
}

inline int64_t convertMsToFrames(double durationMs, int sampleRate) {
  return std::llround(durationMs * sampleRate / 1000);
}

inline double convertFramesToMs(int64_t frameCount, int sampleRate) {
  return static_cast<double>(frameCount) * 1000 / sampleRate;
}

}  // namespace truetake
