#include "mix/mix-graph.h"

#include <map>

#include "dsp/units.h"
#include "mix/reverb.h"
#include "mix/segment-fades.h"
#include "support/engine-error.h"

namespace truetake {
namespace {

constexpr int kMinSampleRate = 8000;
// Import resamples any beat above this rate. The limiter and the export size their windows for it.
constexpr int kMaxSampleRate = 48000;
constexpr double kMaxGainDb = 60;

// The readers of one graph, by path.
class ReaderPool {
 public:
  ReaderPool(PcmCache& pcmCache, int sampleRate, const Job& job)
      : pcmCache_(pcmCache), sampleRate_(sampleRate), job_(job) {}

  std::shared_ptr<const PcmReader> getReader(const std::string& path) {
    std::shared_ptr<const PcmReader>& reader = readersByPath_[path];
    if (!reader) reader = pcmCache_.openReader(path, job_);
    if (reader->getFormat().sampleRate != sampleRate_) {
      throw EngineError(ErrorCode::InvalidArgument, "the sample rate of ", path, " is ",
                        reader->getFormat().sampleRate, "; expected graph.sampleRate, ", sampleRate_);
    }
    return reader;
  }

 private:
  PcmCache& pcmCache_;
  int sampleRate_;
  const Job& job_;
  std::map<std::string, std::shared_ptr<const PcmReader>> readersByPath_;
};

float parseGain(const Argument& gainDb) {
  return static_cast<float>(convertDbToGain(gainDb.getOptionalNumber(kSilenceDb, kMaxGainDb, 0)));
}

// Returns a segment whose fades are empty ranges at its two edges.
MixSegment parseSegment(const Argument& segment, int sampleRate, ReaderPool& readers) {
  const double startMs = segment["startMs"].getNumber(-kMaxSongPositionMs, kMaxSongPositionMs);
  const double sourceOffsetMs = segment["sourceOffsetMs"].getOptionalNumber(0, kMaxSongPositionMs, 0);
  const double durationMs = segment["durationMs"].getNumber(0, kMaxSongPositionMs);
  const float gain = parseGain(segment["gainDb"]);
  const auto pan = static_cast<float>(segment["pan"].getOptionalNumber(-1, 1, 0));
  const int64_t startFrame = convertMsToFrames(startMs, sampleRate);
  const int64_t endFrame = convertMsToFrames(startMs + durationMs, sampleRate);
  return {
      .reader = readers.getReader(segment["path"].getAbsolutePath()),
      // Rounded once, so that all segments of one take have the same alignment.
      .fileStartFrame = convertMsToFrames(startMs - sourceOffsetMs, sampleRate),
      .fadeIn = {startFrame, startFrame},
      .fadeOut = {endFrame, endFrame},
      // Constant power, so that panning leaves the loudness unchanged.
      .leftGain = gain * std::sqrt(1 - pan),
      .rightGain = gain * std::sqrt(1 + pan),
  };
}

}  // namespace

int parseSongSampleRate(const Argument& sampleRate) {
  return sampleRate.getInteger(kMinSampleRate, kMaxSampleRate);
}

MixGraph parseMixGraph(const Argument& graph, PcmCache& pcmCache, const Job& job) {
  const int sampleRate = parseSongSampleRate(graph["sampleRate"]);
  ReaderPool readers(pcmCache, sampleRate, job);
  MixGraph result{.sampleRate = sampleRate};

  if (const Argument beat = graph["beat"]; beat.isPresent()) {
    result.beatGain = parseGain(beat["gainDb"]);
    result.beatReader = readers.getReader(beat["path"].getAbsolutePath());
    result.frameCount = result.beatReader->getFrameCount();
  }

  const Argument vocal = graph["vocal"];
  result.vocalGain = parseGain(vocal["gainDb"]);
  result.reverbAmount = static_cast<float>(vocal["reverb"].getOptionalNumber(0, 1, 0));
  const int64_t tailFrameCount = result.reverbAmount > 0 ? convertMsToFrames(kReverbTailMs, sampleRate) : 0;
  for (const Argument& element : vocal["segments"].getElements()) {
    const MixSegment& segment = result.segments.emplace_back(parseSegment(element, sampleRate, readers));
    result.frameCount = std::max(result.frameCount, segment.fadeOut.endFrame + tailFrameCount);
  }
  assignSegmentFades(result.segments, sampleRate);

  const double muteFromMs =
      vocal["muteFromMs"].getOptionalNumber(-kMaxSongPositionMs, kMaxSongPositionMs, kMaxSongPositionMs);
  result.vocalEndFrame = convertMsToFrames(muteFromMs, sampleRate);
  // The reverb never decays to exactly 0 by itself.
  if (tailFrameCount > 0) result.vocalEndFrame = std::min(result.vocalEndFrame, result.frameCount);
  return result;
}

}  // namespace truetake
