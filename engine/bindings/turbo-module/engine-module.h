// The TurboModule "TruetakeEngine": startCall(callId, method, args), cancelCall(callId), and the device
// event "TruetakeEngineEvent" with the arguments (name, payload).
#pragma once

#include <functional>

#include "platform.h"

namespace truetake {

// Call it once, before React Native starts. Each JavaScript runtime gets its own module and Engine, so
// createPlatform runs again, on the JavaScript thread, after every reload.
void registerEngineModule(std::function<Platform()> createPlatform);

}  // namespace truetake
