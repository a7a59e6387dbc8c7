// Operations on the WAV file of a take that is not being written.
#pragma once

#include <string>

#include "codec/wav-layout.h"

namespace truetake {

// Throws InvalidArgument if `path` is a file that holds more than a WAV header.
void throwIfFileHasAudio(const std::string& path);

// Makes the header declare every whole frame that is present. A crash can leave less than a header, and
// the result is then 0 frames at sample rate 0.
WavLayout repairTakeFile(const std::string& path);

}  // namespace truetake
