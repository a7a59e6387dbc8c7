#include "ffmpeg-decoder.h"

#include <algorithm>
#include <cmath>
#include <map>

#include "ffmpeg-process.h"
#include "support/engine-error.h"

namespace truetake {
namespace {

// Playlist formats are left out, because they make FFmpeg open other files.
constexpr char kAllowedFormats[] =
    "aac,ac3,aiff,amr,ape,asf,au,avi,caf,eac3,flac,flv,matroska,mov,mpeg,mpegts,ogg,w64,wav,wv";
constexpr int64_t kAacPacketFrameCount = 1024;
// An AAC encoder's priming and end padding together.
constexpr int64_t kMaxAacSilenceFrameCount = 4 * kAacPacketFrameCount;

struct Track {
  AudioFormat format;
  int64_t declaredFrameCount;
  // FFmpeg removes the priming of AAC, but decodes the last packet past the declared end.
  bool hasEndPadding;
};

// The file is the child's standard input, so that FFmpeg sees neither its extension nor a URL in its name.
std::unique_ptr<FfmpegProcess> startReading(const std::string& program, const std::string& path,
                                            const std::string& options) {
  const std::string commandLine = joinText(program, " -protocol_whitelist file -format_whitelist ",
                                           kAllowedFormats, " -i file:/dev/stdin ", options);
  const StdioFile input = adoptStdioFile(std::fopen(path.c_str(), "rb"), path.c_str());
  return std::make_unique<FfmpegProcess>(commandLine, FfmpegProcess::Streams{.input = fileno(input.get())});
}

Track probeTrack(const std::string& path) {
  const auto process =
      startReading("ffprobe", path,
                   "-select_streams a:0 -of default=noprint_wrappers=1 "
                   "-show_entries stream=codec_name,sample_rate,channels,duration,nb_frames");
  std::istringstream lines(process->readRemainingText());
  std::map<std::string, std::string> fields;
  for (std::string name; std::getline(lines, name, '=');) std::getline(lines, fields[name]);
  // A missing field and "N/A" are read as 0.
  const auto getNumber = [&](const std::string& name) {
    return std::clamp<double>(std::atof(fields[name].c_str()), 0, INT32_MAX);
  };

  const AudioFormat format = {static_cast<int>(getNumber("sample_rate")),
                              static_cast<int>(getNumber("channels"))};
  if (format.sampleRate == 0 || format.channelCount == 0) {
    throw EngineError(ErrorCode::DecodeFailed, "ffprobe found no audio track in ", path);
  }
  const int64_t frameCount =
      std::llround(std::min<double>(getNumber("duration") * format.sampleRate, INT32_MAX));
  const int64_t excessFrameCount = std::llround(getNumber("nb_frames")) * kAacPacketFrameCount - frameCount;
  const bool matchesPacketCount = excessFrameCount > 0 && excessFrameCount <= kMaxAacSilenceFrameCount;
  return {format, frameCount, fields["codec_name"] == "aac" && matchesPacketCount};
}

std::string createDecodeOptions(const Track& track) {
  const std::string filter =
      track.hasEndPadding ? joinText("atrim=end_sample=", track.declaredFrameCount) : "anull";
  return joinText("-nostdin -map 0:a:0 -af ", filter, " -ar ", track.format.sampleRate, " -ac ",
                  track.format.channelCount, " -f f32le pipe:1");
}

class FfmpegDecoder final : public AudioDecoder {
 public:
  explicit FfmpegDecoder(const std::string& path)
      : track_(probeTrack(path)), process_(startReading("ffmpeg", path, createDecodeOptions(track_))) {}

  AudioFormat getFormat() const override { return track_.format; }
  int64_t getEstimatedFrameCount() const override { return track_.declaredFrameCount; }

  size_t readFrames(float* frames, size_t frameCapacity) override {
    const size_t bytesPerFrame = sizeof(float) * static_cast<size_t>(track_.format.channelCount);
    const size_t frameCount = process_->readBytes(frames, frameCapacity * bytesPerFrame) / bytesPerFrame;
    const int status = frameCount == 0 ? process_->waitForExit() : 0;
    if (status != 0) throw EngineError(ErrorCode::DecodeFailed, "ffmpeg ended with wait status ", status);
    return frameCount;
  }

 private:
  Track track_;
  std::unique_ptr<FfmpegProcess> process_;
};

}  // namespace

std::unique_ptr<AudioDecoder> openFfmpegDecoder(const std::string& path) {
  return std::make_unique<FfmpegDecoder>(path);
}

}  // namespace truetake
