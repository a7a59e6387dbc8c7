// The exportMix command.
#include "commands.h"
#include "mix/m4a-export.h"
#include "mix/mix-block.h"
#include "mix/wav-export.h"
#include "support/engine-error.h"
#include "support/pending-output.h"

namespace truetake {
namespace {

// Opening the graph takes time only if its beat must be decoded into the cache.
constexpr double kOpenProgressShare = 0.05;

Value exportMix(const Argument& options, EngineContext& context, const Job& job) {
  const bool isWav = options["format"].getChoiceIndex({"wav", "m4a"}) == 0;
  const bool hasBeat = options["content"].getChoiceIndex({"mix", "vocal"}) == 0;
  const std::string outputPath = options["outputPath"].getAbsolutePath();
  const WakeLockGuard wakeLockGuard(*context.platform.wakeLock);

  MixGraph graph = parseMixGraph(options["graph"], context.pcmCache, job.createStage(0, kOpenProgressShare));
  if (graph.frameCount == 0)
    throw EngineError(ErrorCode::InvalidArgument, "options.graph has 0 frames; expected a beat or a segment");
  if (!hasBeat) graph.beatReader = nullptr;

  const PendingOutput output(outputPath);
  const Job renderJob = job.createStage(kOpenProgressShare, 1);
  if (isWav) {
    exportWav(graph, output.getTemporaryPath(), context.platform.threadCount, renderJob);
  } else {
    exportM4a(graph, output.getTemporaryPath(), context.platform, renderJob);
  }
  job.reportProgress(1);
  output.commitFile();
  return Value::Object{
      {"sampleRate", graph.sampleRate}, {"channels", kMixChannelCount}, {"frameCount", graph.frameCount}};
}

}  // namespace

void addMixCommands(CommandTable& table, EngineContext& context) {
  table["exportMix"] = {CommandQueue::Batch, [&context](const Argument& arguments, const Job& job) {
                          return exportMix(arguments.getElement(0, "options"), context, job);
                        }};
}

}  // namespace truetake
