#include "ffmpeg-codec.h"

#include "ffmpeg-decoder.h"
#include "ffmpeg-encoder.h"

namespace truetake {
namespace {

class FfmpegCodec final : public SystemCodec {
 public:
  std::unique_ptr<AudioDecoder> openDecoder(const std::string& path) override {
    return openFfmpegDecoder(path);
  }

  std::unique_ptr<AudioEncoder> createAacEncoder(const std::string& path, AudioFormat format,
                                                 int bitsPerSecond) override {
    return createFfmpegEncoder(path, format, bitsPerSecond);
  }
};

}  // namespace

std::unique_ptr<SystemCodec> createFfmpegCodec() {
  return std::make_unique<FfmpegCodec>();
}

}  // namespace truetake
