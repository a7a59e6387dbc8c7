// Reduces surround audio to stereo.
#pragma once

#include <memory>

#include "codec/audio-stream.h"

namespace truetake {

// Returns `source` itself if it is mono or stereo.
std::unique_ptr<AudioDecoder> downmixSurround(std::unique_ptr<AudioDecoder> source);

}  // namespace truetake
