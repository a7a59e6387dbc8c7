// Encodes AAC in an MPEG-4 container with the ffmpeg executable.
#pragma once

#include <memory>
#include <string>

#include "codec/audio-stream.h"

namespace truetake {

std::unique_ptr<AudioEncoder> createFfmpegEncoder(const std::string& path, AudioFormat format,
                                                  int bitsPerSecond);

}  // namespace truetake
