// The development machine's Platform.
#pragma once

#include "platform.h"
#include "support/argument.h"

namespace truetake {

// options: { cacheDirectory, threadCount?, useSoundCard? }
Platform createHostPlatform(const Argument& options);

}  // namespace truetake
