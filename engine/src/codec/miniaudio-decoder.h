// Decodes FLAC, AIFF, and the WAV variants that PcmReader does not read.
#pragma once

#include <memory>
#include <string>

#include "codec/audio-stream.h"

namespace truetake {

// Returns nullptr if miniaudio cannot decode the first frame of the file.
std::unique_ptr<AudioDecoder> openMiniaudioDecoder(const std::string& path, bool isFlac);

}  // namespace truetake
