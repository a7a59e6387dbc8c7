// The building blocks of the demo song's sounds. Times are in seconds.
#pragma once

#include <algorithm>
#include <cmath>
#include <functional>
#include <numbers>
#include <vector>

namespace truetake {

constexpr int kDemoSampleRate = 44100;

// Mono samples at kDemoSampleRate.
using Sound = std::vector<float>;

inline double computeSine(double cycleCount) {
  return std::sin(2 * std::numbers::pi * cycleCount);
}

struct Envelope {
  double duration;
  double fadeInDuration;
  double fadeOutDuration;
};

// Samples getValue(time) in increasing order of time. The raised-cosine fades leave no click at either end.
inline Sound createSound(Envelope envelope, const std::function<double(double)>& getValue) {
  Sound sound(static_cast<size_t>(std::lround(envelope.duration * kDemoSampleRate)));
  for (size_t index = 0; index < sound.size(); ++index) {
    const double time = static_cast<double>(index) / kDemoSampleRate;
    const double fade = std::min(
        {time / envelope.fadeInDuration, (envelope.duration - time) / envelope.fadeOutDuration, 1.0});
    sound[index] = static_cast<float>(getValue(time) * (1 - std::cos(std::numbers::pi * fade)) / 2);
  }
  return sound;
}

}  // namespace truetake
