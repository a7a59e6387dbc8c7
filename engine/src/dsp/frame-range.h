// A run of consecutive frames.
#pragma once

#include <cstdint>

namespace truetake {

// From startFrame up to, but not including, endFrame.
struct FrameRange {
  int64_t startFrame = 0;
  int64_t endFrame = 0;

  int64_t getFrameCount() const { return endFrame - startFrame; }
};

}  // namespace truetake
