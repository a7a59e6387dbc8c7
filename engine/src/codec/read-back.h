// Measures an audio file by decoding all of it, without using the cache.
#pragma once

#include <vector>

#include "platform.h"

namespace truetake {

struct AudioSummary {
  // Before any downmix.
  AudioFormat format;
  int64_t frameCount;
  // The largest sample magnitude, linear.
  float peak;
  // As WaveformBuilder collects them.
  std::vector<float> bucketPeaks;
};

AudioSummary readBackFile(const std::string& path, const Platform& platform, const Job& job);

}  // namespace truetake
