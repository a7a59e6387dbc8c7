// Decodes the first audio track of a file with the ffprobe and ffmpeg executables.
#pragma once

#include <memory>
#include <string>

#include "codec/audio-stream.h"

namespace truetake {

std::unique_ptr<AudioDecoder> openFfmpegDecoder(const std::string& path);

}  // namespace truetake
