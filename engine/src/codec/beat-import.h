// Validates a beat and stores it, with its waveform, in a song's directory.
#pragma once

#include <optional>
#include <vector>

#include "platform.h"

namespace truetake {

struct ImportedBeat {
  std::string path;
  std::string waveformPath;
  // As the mix reads the beat: mono or stereo, at 44.1 or 48 kHz.
  AudioFormat format;
  int64_t frameCount;
  std::optional<int> convertedFromRate;
  std::vector<float> bucketPeaks;
};

// Leaves nothing behind if it throws.
ImportedBeat importBeat(const std::string& sourcePath, const std::string& outputDirectory,
                        const Platform& platform, const Job& job);

}  // namespace truetake
