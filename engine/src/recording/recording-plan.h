// What one recording captures and where it goes. Frames are at sampleRate.
#pragma once

#include <cstdint>
#include <string>

namespace truetake {

struct RecordingPlan {
  std::string path;
  std::string passPathPrefix;
  int sampleRate = 0;
  // How long playback runs before the first recorded frame.
  double startDelayMs = 0;
  // A recording of no more than this many frames is discarded.
  int64_t preRollFrameCount = 0;
  // The length of each file. Without a loop it is maxFrameCount.
  int64_t passFrameCount = 0;
  int64_t maxFrameCount = 0;

  std::string getPassPath(int passNumber) const {
    return passNumber == 1 ? path : passPathPrefix + std::to_string(passNumber) + ".wav";
  }
};

}  // namespace truetake
