#include "transport/transport-arguments.h"

#include "dsp/units.h"
#include "support/engine-error.h"

namespace truetake {
namespace {

constexpr double kDefaultMaxDurationMs = 600000;
// Keeps a file below the 4 GB that a WAV header can declare.
constexpr double kLargestMaxDurationMs = 3600000;
constexpr double kMinDurationMs = 1;
// The native rate of phones.
constexpr int kClickSampleRate = 48000;
constexpr int kMaxClickCount = 1000;
constexpr double kMaxClickIntervalMs = 60000;

double parseStartMs(const Argument& options) {
  return options["startMs"].isPresent() ? parseSongPositionMs(options["startMs"]) : 0;
}

MixGraph parseRecordingGraph(const Argument& graph, int sampleRate, PcmCache& pcmCache, const Job& job) {
  if (!graph.isPresent()) return {.sampleRate = sampleRate};
  MixGraph result = parseMixGraph(graph, pcmCache, job);
  if (result.sampleRate != sampleRate) {
    throw EngineError(ErrorCode::InvalidArgument, "options.graph.sampleRate is ", result.sampleRate,
                      "; expected sampleRate, ", sampleRate);
  }
  return result;
}

std::vector<Click> parsePreRollClicks(const Argument& clickTimesMs, int64_t playFromFrame, int sampleRate) {
  std::vector<Click> clicks;
  for (const Argument& timeMs : clickTimesMs.getElements()) {
    const int64_t songFrame = convertMsToFrames(parseSongPositionMs(timeMs), sampleRate);
    clicks.push_back({.playbackFrame = songFrame - playFromFrame, .isAccented = clicks.empty()});
  }
  return clicks;
}

}  // namespace

double parseSongPositionMs(const Argument& positionMs) {
  return positionMs.getNumber(-kMaxSongPositionMs, kMaxSongPositionMs);
}

std::optional<FrameRange> parseLoop(const Argument& loop, int sampleRate) {
  if (!loop.isPresent()) return std::nullopt;
  const double startMs = parseSongPositionMs(loop["startMs"]);
  const double endMs = loop["endMs"].getNumber(startMs + kMinDurationMs, kMaxSongPositionMs);
  return FrameRange{convertMsToFrames(startMs, sampleRate), convertMsToFrames(endMs, sampleRate)};
}

PlaybackPlan parseMixPlayArguments(const Argument& arguments, PcmCache& pcmCache, const Job& job) {
  const Argument options = arguments.getElement(1, "options");
  PlaybackPlan plan = {.graph = parseMixGraph(arguments.getElement(0, "graph"), pcmCache, job)};
  plan.startFrame = convertMsToFrames(parseStartMs(options), plan.graph.sampleRate);
  plan.loop = parseLoop(options["loop"], plan.graph.sampleRate);
  return plan;
}

PlaybackPlan parsePlayClicksArguments(const Argument& arguments) {
  const Argument options = arguments.getElement(0, "options");
  const int count = options["count"].getInteger(1, kMaxClickCount);
  const double intervalMs = options["intervalMs"].getNumber(kClickDurationMs, kMaxClickIntervalMs);
  const double delayMs = options["delayMs"].getOptionalNumber(0, kMaxClickIntervalMs, 0);
  const auto getClickFrame = [&](int index) {
    return convertMsToFrames(delayMs + index * intervalMs, kClickSampleRate);
  };

  // A silent mix that ends one interval after the last click.
  PlaybackPlan plan = {.graph = {.sampleRate = kClickSampleRate, .frameCount = getClickFrame(count)}};
  for (int index = 0; index < count; ++index) plan.clicks.push_back({getClickFrame(index)});
  return plan;
}

TakePlans parseStartRecordingArguments(const Argument& arguments, PcmCache& pcmCache, const Job& job) {
  const std::string path = arguments.getElement(0, "path").getAbsolutePath();
  const int sampleRate = parseSongSampleRate(arguments.getElement(1, "sampleRate"));
  const Argument options = arguments.getElement(2, "options");
  const auto parseFrames = [&](const char* name, double minimumMs, double maximumMs, double defaultMs) {
    return convertMsToFrames(options[name].getOptionalNumber(minimumMs, maximumMs, defaultMs), sampleRate);
  };

  const double startMs = parseStartMs(options);
  const int64_t startFrame = convertMsToFrames(startMs, sampleRate);
  const int64_t playFromFrame = parseFrames("playFromMs", -kMaxSongPositionMs, startMs, startMs);
  const int64_t recordPointFrame =
      parseFrames("recordPointMs", -kMaxSongPositionMs, kMaxSongPositionMs, startMs);
  const int64_t maxFrameCount =
      parseFrames("maxDurationMs", kMinDurationMs, kLargestMaxDurationMs, kDefaultMaxDurationMs);
  const std::optional<FrameRange> loop = parseLoop(options["loop"], sampleRate);
  return {
      .playback = {.graph = parseRecordingGraph(options["graph"], sampleRate, pcmCache, job),
                   .startFrame = playFromFrame,
                   .loop = loop,
                   .clicks = parsePreRollClicks(options["clickTimesMs"], playFromFrame, sampleRate)},
      .recording = {.path = path,
                    .passPathPrefix = loop ? options["loop"]["passPathPrefix"].getAbsolutePath() : "",
                    .sampleRate = sampleRate,
                    .startDelayMs = convertFramesToMs(startFrame - playFromFrame, sampleRate),
                    .preRollFrameCount = recordPointFrame - startFrame,
                    .passFrameCount = loop ? loop->getFrameCount() : maxFrameCount,
                    .maxFrameCount = maxFrameCount},
  };
}

}  // namespace truetake
