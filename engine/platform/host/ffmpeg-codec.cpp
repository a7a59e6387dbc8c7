#include "ffmpeg-codec.h"

namespace truetake {

std::unique_ptr<SystemCodec> createFfmpegCodec() {
  return nullptr;
}

}  // namespace truetake
