// The commands that measure a file: analyzeBeat, measureLoudness and findSoundBounds.
#include "analysis/beat-features.h"
#include "analysis/beat-tracker.h"
#include "analysis/key-estimator.h"
#include "analysis/loudness.h"
#include "analysis/sound-bounds.h"
#include "analysis/tempo-estimator.h"
#include "commands.h"
#include "dsp/units.h"

namespace truetake {
namespace {

// Below this, the filters of the analyses do not fit under the Nyquist frequency.
constexpr int kMinSampleRate = 8000;
constexpr size_t kReportedKeyCount = 3;
constexpr double kMaxRangeMs = 24 * 3600 * 1000;
// Opening takes time only for a compressed file that is not in the cache.
constexpr double kOpenProgressShare = 0.5;

Value::Array describeKeys(const BeatFeatures& features) {
  std::vector<KeyCandidate> keys = rankKeys(features.pitchHistograms);
  keys.resize(kReportedKeyCount);
  Value::Array descriptions;
  for (const KeyCandidate& key : keys) {
    descriptions.emplace_back(Value::Object{
        {"key", key.tonic}, {"scale", key.isMinor ? "minor" : "major"}, {"confidence", key.probability}});
  }
  return descriptions;
}

// Each command's first argument is the path of `reader`.
struct AnalysisCall {
  const PcmReader& reader;
  const Argument& arguments;
  int threadCount;
  Job job;

  int getSampleRate() const { return reader.getFormat().sampleRate; }
};

Value runAnalyzeBeat(const AnalysisCall& call) {
  const BeatFeatures features = extractBeatFeatures(call.reader, call.threadCount, call.job);
  const TimeSeries onsets = createOnsetEnvelope(features.spectralFlux, features.fluxHopMs);
  const std::optional<double> bpm = estimateTempo(onsets);
  const double durationMs = convertFramesToMs(call.reader.getFrameCount(), call.getSampleRate());
  const std::vector<double> beatTimesMs =
      bpm ? trackBeats(onsets, kMsPerMinute / *bpm, durationMs) : std::vector<double>();
  return Value::Object{{"bpm", bpm ? Value(*bpm) : Value()},
                       {"beatTimesMs", Value::Array(beatTimesMs.begin(), beatTimesMs.end())},
                       {"keys", describeKeys(features)}};
}

Value runMeasureLoudness(const AnalysisCall& call) {
  const Argument range = call.arguments.getElement(1, "range");
  const double startMs = range["startMs"].getOptionalNumber(-kMaxRangeMs, kMaxRangeMs, 0);
  const double endMs = range["endMs"].getOptionalNumber(startMs, kMaxRangeMs, kMaxRangeMs);
  const FrameRange frames{
      std::max<int64_t>(convertMsToFrames(startMs, call.getSampleRate()), 0),
      std::min(convertMsToFrames(endMs, call.getSampleRate()), call.reader.getFrameCount())};
  const std::optional<double> loudnessLufs = measureLoudness(call.reader, frames, call.job);
  return Value::Object{{"loudnessLufs", loudnessLufs ? Value(*loudnessLufs) : Value()}};
}

Value runFindSoundBounds(const AnalysisCall& call) {
  const std::optional<FrameRange> bounds = findSoundBounds(call.reader, call.job);
  if (!bounds) return nullptr;
  return Value::Object{{"startMs", convertFramesToMs(bounds->startFrame, call.getSampleRate())},
                       {"endMs", convertFramesToMs(bounds->endFrame, call.getSampleRate())}};
}

Command createAnalysisCommand(EngineContext& context, Value (*runAnalysis)(const AnalysisCall&)) {
  return {CommandQueue::Batch, [&context, runAnalysis](const Argument& arguments, const Job& job) {
            const std::string path = arguments.getElement(0, "path").getAbsolutePath();
            const auto reader = context.pcmCache.openReader(path, job.createStage(0, kOpenProgressShare));
            requireMinSampleRate(*reader, path, kMinSampleRate);
            return runAnalysis(
                {*reader, arguments, context.platform.threadCount, job.createStage(kOpenProgressShare, 1)});
          }};
}

}  // namespace

void addAnalysisCommands(CommandTable& table, EngineContext& context) {
  table["analyzeBeat"] = createAnalysisCommand(context, runAnalyzeBeat);
  table["measureLoudness"] = createAnalysisCommand(context, runMeasureLoudness);
  table["findSoundBounds"] = createAnalysisCommand(context, runFindSoundBounds);
}

}  // namespace truetake
