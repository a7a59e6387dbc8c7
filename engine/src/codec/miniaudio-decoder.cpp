#include "codec/miniaudio-decoder.h"

#include <algorithm>
#include <cmath>

#include "miniaudio-library.h"
#include "support/deferred-exception.h"
#include "support/file.h"

namespace truetake {
namespace {

class MiniaudioDecoder final : public AudioDecoder {
 public:
  MiniaudioDecoder(const std::string& path, bool isFlac) : file_(path, File::Mode::Read) {
    ma_decoder_config config = ma_decoder_config_init(ma_format_f32, 0, 0);
    config.encodingFormat = isFlac ? ma_encoding_format_flac : ma_encoding_format_wav;
    isOpen_ = ma_decoder_init(readBytes, seekBytes, this, &config, &decoder_) == MA_SUCCESS;
    if (isOpen_) ma_decoder_get_length_in_pcm_frames(&decoder_, &declaredFrameCount_);
  }

  ~MiniaudioDecoder() override {
    if (isOpen_) ma_decoder_uninit(&decoder_);
  }

  AudioFormat getFormat() const override {
    return {static_cast<int>(decoder_.outputSampleRate), static_cast<int>(decoder_.outputChannels)};
  }

  int64_t getEstimatedFrameCount() const override {
    return declaredFrameCount_ <= INT32_MAX ? static_cast<int64_t>(declaredFrameCount_) : 0;
  }

  size_t readFrames(float* frames, size_t frameCapacity) override {
    ma_uint64 frameCount = 0;
    if (isOpen_) ma_decoder_read_pcm_frames(&decoder_, frames, frameCapacity, &frameCount);
    readException_.rethrowIfCaught();
    const auto isNotFinite = [](float sample) { return !std::isfinite(sample); };
    std::replace_if(frames, frames + frameCount * decoder_.outputChannels, isNotFinite, 0.0f);
    return static_cast<size_t>(frameCount);
  }

 private:
  static ma_result readBytes(ma_decoder* decoder, void* bytes, size_t byteCount, size_t* readByteCount) {
    auto& self = *static_cast<MiniaudioDecoder*>(decoder->pUserData);
    *readByteCount =
        self.readException_.runCallback([&] { return self.file_.readBytes(self.offset_, bytes, byteCount); });
    self.offset_ += static_cast<int64_t>(*readByteCount);
    return *readByteCount > 0 ? MA_SUCCESS : MA_AT_END;
  }

  static ma_result seekBytes(ma_decoder* decoder, ma_int64 distance, ma_seek_origin origin) {
    auto& self = *static_cast<MiniaudioDecoder*>(decoder->pUserData);
    int64_t offset = distance;
    if (origin == ma_seek_origin_current) offset += self.offset_;
    if (origin == ma_seek_origin_end) offset += self.fileByteCount_;
    if (offset < 0 || offset > self.fileByteCount_) return MA_BAD_SEEK;
    self.offset_ = offset;
    return MA_SUCCESS;
  }

  File file_;
  int64_t fileByteCount_ = file_.getByteCount();
  int64_t offset_ = 0;
  DeferredException readException_;
  ma_decoder decoder_ = {};
  bool isOpen_;
  ma_uint64 declaredFrameCount_ = 0;
};

}  // namespace

std::unique_ptr<AudioDecoder> openMiniaudioDecoder(const std::string& path, bool isFlac) {
  // miniaudio opens a WAV in any encoding, and yields no frames if it does not know that encoding.
  float firstFrame[MA_MAX_CHANNELS];
  if (MiniaudioDecoder(path, isFlac).readFrames(firstFrame, 1) == 0) return nullptr;
  return std::make_unique<MiniaudioDecoder>(path, isFlac);
}

}  // namespace truetake
