// The development machine's SystemCodec, which runs the ffmpeg executable.
#pragma once

#include "codec/system-codec.h"

namespace truetake {

std::unique_ptr<SystemCodec> createFfmpegCodec();

}  // namespace truetake
