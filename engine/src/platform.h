// Everything that the core takes from iOS, Android or the development machine.
#pragma once

#include <memory>
#include <string>

#include "codec/system-codec.h"
#include "command-table.h"
#include "device/audio-device.h"
#include "device/wake-lock.h"
#include "support/parallel.h"

namespace truetake {

struct Platform {
  // A directory for the engine alone. The operating system may empty it at any time.
  std::string cacheDirectory;
  std::unique_ptr<AudioDevice> audioDevice;
  std::unique_ptr<SystemCodec> systemCodec;
  std::unique_ptr<WakeLock> wakeLock;
  // Threads for one call. No output depends on it.
  int threadCount = getDefaultThreadCount();
  // Commands that only this platform has, such as the controls of the virtual device.
  CommandTable commands;
};

}  // namespace truetake
