// Many delay lines in one buffer. All are addressed from one moving cursor, so no line has an index to wrap.
#pragma once

#include <algorithm>
#include <vector>

#include "mix/mix-block.h"

namespace truetake {

// Offsets from the cursor. A frame written at writeOffset appears at readOffset after the line's delay, and
// at readOffset − 1 one frame later.
struct DelayLine {
  size_t readOffset = 0;
  size_t writeOffset = 0;
};

class DelayMemory {
 public:
  // Add every line before the first block.
  DelayLine addLine(size_t delayFrameCount) {
    const size_t readOffset = usedFrameCount_ + 1;
    // The gap after a line lets it run one block ahead of the next.
    usedFrameCount_ = readOffset + delayFrameCount + kMixBlockFrameCount;
    samples_.resize(2 * usedFrameCount_ + kMixBlockFrameCount);
    return {.readOffset = readOffset, .writeOffset = readOffset + delayFrameCount};
  }

  // The cursor of the current block's first frame. That of frame i is i samples further.
  float* getCursor() { return &samples_[cursorIndex_]; }

  void advanceBlock() {
    cursorIndex_ += kMixBlockFrameCount;
    if (cursorIndex_ < usedFrameCount_) return;
    std::copy_n(getCursor(), usedFrameCount_, samples_.begin());
    cursorIndex_ = 0;
  }

 private:
  std::vector<float> samples_;
  size_t usedFrameCount_ = 0;
  size_t cursorIndex_ = 0;
};

}  // namespace truetake
