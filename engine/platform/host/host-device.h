// Chooses the development machine's audio device.
#pragma once

#include "platform.h"

namespace truetake {

// Sets platform.audioDevice, and adds the commands that control it to platform.commands.
void addHostDevice(Platform& platform, bool useSoundCard);

}  // namespace truetake
