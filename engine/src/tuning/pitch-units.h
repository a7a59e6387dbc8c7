// The time grid and pitch range of tuning. Here a "frame" is 10 ms of pitch, and audio is counted in samples.
#pragma once

#include <cmath>
#include <cstddef>
#include <cstdint>

namespace truetake {

// Frame i is centred at i × kPitchFrameMs.
constexpr int kPitchFrameMs = 10;
constexpr int kPitchFrameRateHz = 1000 / kPitchFrameMs;

// The sung range of 65 to 1100 Hz, with a semitone to spare for a flat or sharp note at either end.
constexpr double kMinPitchHz = 61;
constexpr double kMaxPitchHz = 1170;

constexpr double kCentsPerOctave = 1200;
constexpr double kA4Cents = 6900;
constexpr double kA4Hz = 440;

inline double convertHzToCents(double frequencyHz) {
  return kA4Cents + kCentsPerOctave * std::log2(frequencyHz / kA4Hz);
}

inline double convertCentsToRatio(double intervalCents) {
  return std::exp2(intervalCents / kCentsPerOctave);
}

inline double convertCentsToHz(double cents) {
  return kA4Hz * convertCentsToRatio(cents - kA4Cents);
}

inline double getSamplesPerPitchFrame(double sampleRate) {
  return sampleRate / kPitchFrameRateHz;
}

// The number of frames whose centre lies inside the take.
inline size_t countPitchFrames(int64_t sampleCount, int sampleRate) {
  return static_cast<size_t>((sampleCount * kPitchFrameRateHz + sampleRate - 1) / sampleRate);
}

}  // namespace truetake
