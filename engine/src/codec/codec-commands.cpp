// The commands that read and import audio files.
#include <filesystem>

#include "codec/beat-import.h"
#include "codec/read-back.h"
#include "commands.h"
#include "dsp/units.h"
#include "waveform/stored-waveform.h"
#include "waveform/waveform-builder.h"

namespace truetake {
namespace {

Value::Object describeAudio(AudioFormat format, int64_t frameCount, const Value::Object& otherFields = {}) {
  Value::Object fields = {
      {"sampleRate", format.sampleRate}, {"channels", format.channelCount}, {"frameCount", frameCount}};
  fields.insert(fields.end(), otherFields.begin(), otherFields.end());
  return fields;
}

Value::Array describeOverview(const std::vector<float>& bucketPeaks) {
  const std::vector<float> overviewPeaks = createOverviewPeaks(bucketPeaks);
  return Value::Array(overviewPeaks.begin(), overviewPeaks.end());
}

Value runDecodeInfo(EngineContext& context, const Argument& arguments, const Job& job) {
  const std::string path = arguments.getElement(0, "path").getAbsolutePath();
  const AudioSummary summary = readBackFile(path, context.platform, job);
  return describeAudio(summary.format, summary.frameCount);
}

Value runReadBack(EngineContext& context, const Argument& arguments, const Job& job) {
  const std::string path = arguments.getElement(0, "path").getAbsolutePath();
  const AudioSummary summary = readBackFile(path, context.platform, job);
  return describeAudio(summary.format, summary.frameCount,
                       {{"peakDbfs", convertGainToDb(summary.peak)},
                        {"byteCount", std::filesystem::file_size(path)},
                        {"overviewPeaks", describeOverview(summary.bucketPeaks)}});
}

Value runImportBeat(EngineContext& context, const Argument& arguments, const Job& job) {
  const std::string sourcePath = arguments.getElement(0, "sourcePath").getAbsolutePath();
  const std::string outputDirectory = arguments.getElement(1, "outputDirectory").getAbsolutePath();
  const ImportedBeat beat = importBeat(sourcePath, outputDirectory, context.platform, job);
  return describeAudio(
      beat.format, beat.frameCount,
      {{"path", beat.path},
       {"convertedFromRate", beat.convertedFromRate ? Value(*beat.convertedFromRate) : Value()},
       {"waveformPath", beat.waveformPath},
       {"overviewPeaks", describeOverview(beat.bucketPeaks)}});
}

Value runPrepareAudio(EngineContext& context, const Argument& arguments, const Job& job) {
  context.pcmCache.openReader(arguments.getElement(0, "path").getAbsolutePath(), job);
  return nullptr;
}

Value runReadWaveform(EngineContext& context, const Argument& arguments, const Job& job) {
  const std::string audioPath = arguments.getElement(0, "audioPath").getAbsolutePath();
  const std::string waveformPath = arguments.getElement(1, "waveformPath").getAbsolutePath();
  const auto levels = createZoomLevels(loadWaveform(audioPath, waveformPath, context.platform, job));
  return Value::Object{{"bucketMs", kWaveformBucketMs},
                       {"levels", Value::Array(levels.begin(), levels.end())}};
}

}  // namespace

void addCodecCommands(CommandTable& table, EngineContext& context) {
  table["decodeInfo"] = {CommandQueue::Batch, std::bind_front(runDecodeInfo, std::ref(context))};
  table["readBack"] = {CommandQueue::Batch, std::bind_front(runReadBack, std::ref(context))};
  table["importBeat"] = {CommandQueue::Batch, std::bind_front(runImportBeat, std::ref(context))};
  table["prepareAudio"] = {CommandQueue::Batch, std::bind_front(runPrepareAudio, std::ref(context))};
  table["readWaveform"] = {CommandQueue::Query, std::bind_front(runReadWaveform, std::ref(context))};
}

}  // namespace truetake
