// The commands analyzeTake, renderTune and readPitchCurve. The first two run on a batch thread.
#include <filesystem>

#include "commands.h"
#include "support/engine-error.h"
#include "support/pending-output.h"
#include "tuning/analysis-cache.h"
#include "tuning/overlap-add.h"
#include "tuning/pitch-correction.h"
#include "tuning/pitch-curve-file.h"

namespace truetake {
namespace {

// Below this rate, a period of the highest pitch has too few samples to measure.
constexpr int kMinSampleRate = 8000;
// Shares of the progress bar: decoding within analysis, and analysis within a first tune.
constexpr double kDecodeProgress = 0.1;
constexpr double kAnalysisProgress = 0.65;
// Limits on a range of readPitchCurve: no song lasts an hour, and the result stays small.
constexpr double kMaxRangeMs = 3600000;
constexpr double kMinStepMs = 1;

struct AnalyzedTake {
  std::shared_ptr<const PcmReader> reader;
  std::vector<VoicedSegment> segments;
  PitchCurve curve;
};

// Throws if two of the fields name one file, so that no output replaces the raw take or another output.
void requireDistinctPaths(const Argument& settings, const std::vector<std::string>& fieldNames) {
  std::map<std::filesystem::path, std::string> fieldNamesByPath;
  for (const std::string& fieldName : fieldNames) {
    const std::string path = settings[fieldName].getAbsolutePath();
    const auto [entry, isNew] = fieldNamesByPath.emplace(std::filesystem::weakly_canonical(path), fieldName);
    if (!isNew) {
      throw EngineError(ErrorCode::InvalidArgument, fieldName, " is ", path, "; expected a file other than ",
                        entry->second);
    }
  }
}

AnalyzedTake loadTake(EngineContext& context, AnalysisCache& cache, const std::string& takeId,
                      const std::string& rawPath, const Job& job) {
  AnalyzedTake take;
  take.reader = context.pcmCache.openReader(rawPath, job.createStage(0, kDecodeProgress));
  requireMinSampleRate(*take.reader, "rawPath", kMinSampleRate);
  const int sampleRate = take.reader->getFormat().sampleRate;
  take.segments = cache.getSegments(takeId, rawPath, *take.reader, job.createStage(kDecodeProgress, 1));
  take.curve = createDetectedCurve(take.segments, countPitchFrames(take.reader->getFrameCount(), sampleRate));
  return take;
}

Value analyzeTake(EngineContext& context, AnalysisCache& cache, const Argument& arguments, const Job& job) {
  const std::string takeId = arguments.getElement(0, "takeId").getString();
  const Argument paths = arguments.getElement(1, "paths");
  requireDistinctPaths(paths, {"rawPath", "pitchCurvePath"});

  const AnalyzedTake take = loadTake(context, cache, takeId, paths["rawPath"].getAbsolutePath(), job);
  const PendingOutput curveOutput(paths["pitchCurvePath"].getAbsolutePath());
  writePitchCurveFile(curveOutput.getTemporaryPath(), take.curve);
  job.reportProgress(1);
  curveOutput.commitFile();
  return nullptr;
}

Value renderTune(EngineContext& context, AnalysisCache& cache, const Argument& arguments, const Job& job) {
  const std::string takeId = arguments.getElement(0, "takeId").getString();
  const Argument settings = arguments.getElement(1, "settings");
  const TuneSettings tuneSettings = parseTuneSettings(settings);
  requireDistinctPaths(settings, {"rawPath", "tunedPath", "pitchCurvePath"});

  AnalyzedTake take = loadTake(context, cache, takeId, settings["rawPath"].getAbsolutePath(),
                               job.createStage(0, kAnalysisProgress));
  const int sampleRate = take.reader->getFormat().sampleRate;
  std::vector<Grain> grains;
  for (const VoicedSegment& segment : take.segments) {
    const std::vector<float> correctionCents = computeCorrections(segment, tuneSettings, sampleRate);
    appendGrains(segment.marks, correctionCents, grains);
    setTunedCents(take.curve, segment, correctionCents, sampleRate);
  }

  const PendingOutput tunedOutput(settings["tunedPath"].getAbsolutePath());
  const PendingOutput curveOutput(settings["pitchCurvePath"].getAbsolutePath());
  writePitchCurveFile(curveOutput.getTemporaryPath(), take.curve);
  WavWriter writer(tunedOutput.getTemporaryPath(), {sampleRate, 1}, take.reader->getSampleFormat());
  renderGrains(*take.reader, grains, writer, context.platform.threadCount,
               job.createStage(kAnalysisProgress, 1));
  writer.finishFile();
  job.reportProgress(1);
  // The audio is replaced last, so that any failure leaves the previous tuned file.
  curveOutput.commitFile();
  tunedOutput.commitFile();
  return Value::Object{{"sampleRate", sampleRate}, {"frameCount", take.reader->getFrameCount()}};
}

Value readPitchCurve(const Argument& arguments, const Job&) {
  const std::string path = arguments.getElement(0, "pitchCurvePath").getAbsolutePath();
  const Argument range = arguments.getElement(1, "range");
  const double startMs = range["startMs"].getOptionalNumber(-kMaxRangeMs, kMaxRangeMs, 0);
  const double endMs = range["endMs"].getOptionalNumber(startMs, kMaxRangeMs, kMaxRangeMs);
  const double stepMs = range["stepMs"].getOptionalNumber(kMinStepMs, kMaxRangeMs, kPitchFrameMs);

  Value::Array detectedCents;
  Value::Array tunedCents;
  for (const PitchCurveFrame& frame : samplePitchCurve(readPitchCurveFile(path), startMs, endMs, stepMs)) {
    detectedCents.emplace_back(frame.detectedCents);
    tunedCents.emplace_back(frame.tunedCents);
  }
  return Value::Object{{"detectedCents", std::move(detectedCents)}, {"tunedCents", std::move(tunedCents)}};
}

}  // namespace

void addTuningCommands(CommandTable& table, EngineContext& context) {
  const auto cache =
      std::make_shared<AnalysisCache>(context.platform.cacheDirectory, context.platform.threadCount);
  table["analyzeTake"] = {CommandQueue::Batch, [&context, cache](const Argument& arguments, const Job& job) {
                            return analyzeTake(context, *cache, arguments, job);
                          }};
  table["renderTune"] = {CommandQueue::Batch, [&context, cache](const Argument& arguments, const Job& job) {
                           return renderTune(context, *cache, arguments, job);
                         }};
  table["readPitchCurve"] = {CommandQueue::Query, readPitchCurve};
}

}  // namespace truetake
