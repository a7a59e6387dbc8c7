// The platform's codecs: AAC in both directions, and the containers that the shared decoders do not read.
#pragma once

#include <memory>
#include <string>

#include "codec/audio-stream.h"

namespace truetake {

// Called from several job threads at once. Both methods throw CodecUnavailable if the platform has no codec.
class SystemCodec {
 public:
  virtual ~SystemCodec() = default;

  // Opens the first audio track, with encoder priming removed. The content decides the format, whatever
  // the extension of `path`. Throws DecodeFailed.
  virtual std::unique_ptr<AudioDecoder> openDecoder(const std::string& path) = 0;
  // Writes AAC-LC in an MPEG-4 container, whatever the extension of `path`.
  virtual std::unique_ptr<AudioEncoder> createAacEncoder(const std::string& path, AudioFormat format,
                                                         int bitsPerSecond) = 0;
};

}  // namespace truetake
