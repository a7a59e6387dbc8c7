#include "ffmpeg-encoder.h"

#include <vector>

#include "ffmpeg-process.h"
#include "support/engine-error.h"
#include "support/file.h"

namespace truetake {
namespace {

constexpr size_t kCopyBlockByteCount = 64 * 1024;
// Noise substitution and intensity stereo serve low bit rates; at 192 kbps they only add error and peaks.
constexpr const char* kEncoderOptions = "-c:a aac -aac_coder fast -aac_pns 0 -aac_is 0";

std::string createCommandLine(AudioFormat format, int bitsPerSecond) {
  // With the sample rate as its time scale, the container declares the length to the frame.
  return joinText("ffmpeg -v error -xerror -f f32le -ar ", format.sampleRate, " -ac ", format.channelCount,
                  " -i pipe:0 ", kEncoderOptions, " -b:a ", bitsPerSecond, " -movie_timescale ",
                  format.sampleRate, " -f ipod -y file:/dev/stdout");
}

// ffmpeg writes to an unnamed file, which is then copied through File. So the virtual disk counts the
// output, and an ffmpeg that outlives a killed engine leaves nothing behind.
class FfmpegEncoder final : public AudioEncoder {
 public:
  FfmpegEncoder(const std::string& path, AudioFormat format, int bitsPerSecond)
      : bytesPerFrame_(sizeof(float) * static_cast<size_t>(format.channelCount)),
        encodedFile_(adoptStdioFile(std::tmpfile(), "tmpfile")),
        process_(createCommandLine(format, bitsPerSecond),
                 {.output = fileno(encodedFile_.get()), .error = FfmpegProcess::Streams::kSocket}),
        outputFile_(path, File::Mode::Create) {}

  void appendFrames(const float* frames, size_t frameCount) override {
    if (!process_.writeBytes(frames, frameCount * bytesPerFrame_)) throwFailure(process_.readRemainingText());
  }

  void finishFile() override {
    const std::string errorText = process_.readRemainingText();
    if (process_.waitForExit() != 0 || isDiskFullError(errorText)) throwFailure(errorText);

    std::rewind(encodedFile_.get());
    std::vector<uint8_t> bytes(kCopyBlockByteCount);
    while (const size_t byteCount = std::fread(bytes.data(), 1, bytes.size(), encodedFile_.get())) {
      outputFile_.writeBytes(outputFile_.getByteCount(), bytes.data(), byteCount);
    }
    if (std::ferror(encodedFile_.get())) throw createSystemError(errno, "read the output of ffmpeg");
  }

 private:
  static bool isDiskFullError(const std::string& errorText) {
    return errorText.find("No space left on device") != std::string::npos;
  }

  [[noreturn]] static void throwFailure(const std::string& errorText) {
    throw EngineError(isDiskFullError(errorText) ? ErrorCode::NoSpace : ErrorCode::IoFailed,
                      "ffmpeg failed to encode: ", errorText);
  }

  size_t bytesPerFrame_;
  StdioFile encodedFile_;
  FfmpegProcess process_;
  File outputFile_;
};

}  // namespace

std::unique_ptr<AudioEncoder> createFfmpegEncoder(const std::string& path, AudioFormat format,
                                                  int bitsPerSecond) {
  return std::make_unique<FfmpegEncoder>(path, format, bitsPerSecond);
}

}  // namespace truetake
