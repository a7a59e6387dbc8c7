// Chooses the decoder for a file by its content.
#pragma once

#include <memory>
#include <string>
#include <string_view>

#include "codec/system-codec.h"

namespace truetake {

struct OpenedAudio {
  std::unique_ptr<AudioDecoder> decoder;
  // The usual extension for the content, without a dot.
  std::string_view extension;
};

// Throws DecodeFailed, or CodecUnavailable for a known container that needs a missing system codec.
OpenedAudio openAudioFile(const std::string& path, SystemCodec& systemCodec, int threadCount);

}  // namespace truetake
