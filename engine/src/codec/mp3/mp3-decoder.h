// Gapless MP3 decoding on several threads.
#pragma once

#include <memory>
#include <string>

#include "codec/audio-stream.h"

namespace truetake {

// Returns nullptr if the file has no MP3 packets.
std::unique_ptr<AudioDecoder> openMp3Decoder(const std::string& path, int threadCount);

}  // namespace truetake
