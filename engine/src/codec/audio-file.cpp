#include "codec/audio-file.h"

#include <algorithm>

#include "codec/container.h"
#include "codec/miniaudio-decoder.h"
#include "codec/mp3/mp3-decoder.h"
#include "codec/pcm-reader.h"
#include "support/engine-error.h"

namespace truetake {
namespace {

// Values outside these come from a damaged header, and would size buffers beyond the memory limit.
constexpr int kMinSampleRate = 4000;
constexpr int kMaxSampleRate = 384000;
constexpr int kMaxChannelCount = 32;

class PlainWavDecoder final : public AudioDecoder {
 public:
  explicit PlainWavDecoder(const std::string& path) : reader_(path) {}

  AudioFormat getFormat() const override { return reader_.getFormat(); }
  int64_t getEstimatedFrameCount() const override { return reader_.getFrameCount(); }

  size_t readFrames(float* frames, size_t frameCapacity) override {
    const int64_t frameCount =
        std::min(static_cast<int64_t>(frameCapacity), reader_.getFrameCount() - nextFrame_);
    reader_.readFrames(nextFrame_, frames, static_cast<size_t>(frameCount));
    nextFrame_ += frameCount;
    return static_cast<size_t>(frameCount);
  }

 private:
  PcmReader reader_;
  int64_t nextFrame_ = 0;
};

std::unique_ptr<AudioDecoder> openContainer(const File& file, Container container, SystemCodec& systemCodec,
                                            int threadCount) {
  const std::string& path = file.getPath();
  if (container.decoder == Container::Decoder::None) {
    throw EngineError(ErrorCode::DecodeFailed, path, " is a ", container.extension, " file; expected audio");
  }
  if (container.decoder == Container::Decoder::System) return systemCodec.openDecoder(path);
  if (readWavLayout(file)) return std::make_unique<PlainWavDecoder>(path);
  if (auto decoder = openMiniaudioDecoder(path, container.extension == "flac")) return decoder;
  // Some encoders wrap MP3 in a WAV header.
  return container.extension == "wav" ? openMp3Decoder(path, threadCount) : nullptr;
}

// Most files that get here are not audio, so a missing codec is not reported as the cause.
std::unique_ptr<AudioDecoder> openUnrecognizedFile(const std::string& path, SystemCodec& systemCodec) {
  try {
    return systemCodec.openDecoder(path);
  } catch (const EngineError& error) {
    if (error.getCode() != ErrorCode::CodecUnavailable) throw;
    throw EngineError(ErrorCode::DecodeFailed, path, " is in no known audio format");
  }
}

void checkFormat(const std::string& path, AudioFormat format) {
  if (format.sampleRate < kMinSampleRate || format.sampleRate > kMaxSampleRate) {
    throw EngineError(ErrorCode::DecodeFailed, "sampleRate of ", path, " is ", format.sampleRate,
                      "; expected ", kMinSampleRate, " to ", kMaxSampleRate);
  }
  if (format.channelCount < 1 || format.channelCount > kMaxChannelCount) {
    throw EngineError(ErrorCode::DecodeFailed, "channelCount of ", path, " is ", format.channelCount,
                      "; expected 1 to ", kMaxChannelCount);
  }
}

}  // namespace

OpenedAudio openAudioFile(const std::string& path, SystemCodec& systemCodec, int threadCount) {
  const File file(path, File::Mode::Read);
  OpenedAudio audio;
  if (const std::optional<Container> container = detectContainer(file)) {
    audio.decoder = openContainer(file, *container, systemCodec, threadCount);
    audio.extension = container->extension;
  } else {
    audio.decoder = openMp3Decoder(path, threadCount);
    audio.extension = audio.decoder ? "mp3" : "bin";
  }
  if (!audio.decoder) audio.decoder = openUnrecognizedFile(path, systemCodec);
  checkFormat(path, audio.decoder->getFormat());
  return audio;
}

}  // namespace truetake
