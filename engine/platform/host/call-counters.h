// Counts each thread's calls that an audio callback must not make. It needs the --wrap option of a Linux
// linker.
#pragma once

#include <cstdint>

namespace truetake {

struct CallCounts {
  int64_t allocationCount = 0;
  int64_t lockCount = 0;
};

// The calls that the engine's code has made on this thread. Zero on other systems.
CallCounts getThreadCallCounts();

}  // namespace truetake
