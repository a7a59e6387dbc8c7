// The command that writes the demo song's beat and take.
#include "codec/wav-writer.h"
#include "commands.h"
#include "demo/demo-beat.h"
#include "demo/demo-sound.h"
#include "support/pending-output-set.h"

namespace truetake {
namespace {

constexpr double kA4Hz = 440;
constexpr double kTakeDetuneCents = 30;
// Sits on top of the beat at a new song's levels.
constexpr double kTakeAmplitude = 0.25;
constexpr Envelope kTakeEnvelope = {.duration = 5, .fadeInDuration = 0.08, .fadeOutDuration = 0.2};

Sound createDemoTake() {
  const double frequencyHz = kA4Hz * std::exp2(kTakeDetuneCents / 1200);
  return createSound(kTakeEnvelope,
                     [&](double time) { return kTakeAmplitude * computeSine(frequencyHz * time); });
}

void writeDemoFile(const std::string& path, const std::vector<float>& samples, int channelCount) {
  WavWriter writer(path, {kDemoSampleRate, channelCount}, SampleFormat::Int16);
  writer.appendFrames(samples.data(), samples.size() / static_cast<size_t>(channelCount));
  writer.finishFile();
}

Value runGenerateDemo(const Argument& arguments, const Job& job) {
  const Argument paths = arguments.getElement(0, "paths");
  const Sound take = createDemoTake();
  PendingOutputSet outputs;
  writeDemoFile(outputs.addFile(paths["beatPath"].getAbsolutePath()), createDemoBeat(), 2);
  writeDemoFile(outputs.addFile(paths["takePath"].getAbsolutePath()), take, 1);
  job.throwIfCancelled();
  outputs.commitFiles();
  return Value::Object{{"sampleRate", kDemoSampleRate}, {"bpm", kDemoBpm}, {"takeFrameCount", take.size()}};
}

}  // namespace

void addDemoCommands(CommandTable& table, EngineContext&) {
  table["generateDemo"] = {CommandQueue::Batch, runGenerateDemo};
}

}  // namespace truetake
