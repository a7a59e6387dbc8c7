// The commands for playback and recording.
#include "commands.h"
#include "dsp/units.h"
#include "recording/take-file.h"
#include "transport/transport-arguments.h"
#include "transport/transport.h"

namespace truetake {
namespace {

struct Call {
  Transport& transport;
  PcmCache& pcmCache;
  const Argument& arguments;
  const Job& job;
};

Value mixPlay(const Call& call) {
  call.transport.prepareToStart();
  call.transport.startPlayback(parseMixPlayArguments(call.arguments, call.pcmCache, call.job), call.job);
  return nullptr;
}

Value updateMix(const Call& call) {
  if (!call.transport.isPlayingMix()) return nullptr;
  MixGraph graph = parseMixGraph(call.arguments.getElement(0, "graph"), call.pcmCache, call.job);
  const Argument options = call.arguments.getElement(1, "options");
  const std::optional<FrameRange> loop = parseLoop(options["loop"], graph.sampleRate);
  call.transport.changePlayback([&](PlaybackSource& source) {
    source.setGraph(std::move(graph));
    if (options.isPresent()) source.setLoop(loop);
  });
  return nullptr;
}

Value seekPlayback(const Call& call) {
  const double positionMs = parseSongPositionMs(call.arguments.getElement(0, "positionMs"));
  call.transport.changePlayback([&](PlaybackSource& source) { source.seekToPosition(positionMs); });
  return nullptr;
}

Value playClicks(const Call& call) {
  const PlaybackPlan plan = parsePlayClicksArguments(call.arguments);
  call.transport.prepareToStart();
  const double startTimeMs = call.transport.startClicks(plan, call.job);
  Value::Array clickTimesMs;
  for (const Click& click : plan.clicks) {
    clickTimesMs.emplace_back(startTimeMs + convertFramesToMs(click.playbackFrame, plan.graph.sampleRate));
  }
  return Value::Object{{"clickTimesMs", std::move(clickTimesMs)}};
}

Value startRecording(const Call& call) {
  call.transport.prepareToStart();
  const TakePlans plans = parseStartRecordingArguments(call.arguments, call.pcmCache, call.job);
  call.transport.startRecording(plans.playback, plans.recording, call.job);
  return nullptr;
}

Value repairRecording(const Call& call) {
  const WavLayout layout = repairTakeFile(call.arguments.getElement(0, "path").getAbsolutePath());
  return Value::Object{{"sampleRate", layout.format.sampleRate}, {"frameCount", layout.frameCount}};
}

}  // namespace

void addTransportCommands(CommandTable& table, EngineContext& context) {
  // The commands own the transport, so it is destroyed with the table.
  const auto transport = std::make_shared<Transport>(context.platform, context.emitEvent);
  const auto addCommand = [&](const char* name, Value (*run)(const Call&)) {
    table[name] = {CommandQueue::Transport,
                   [transport, &context, run](const Argument& arguments, const Job& job) {
                     return run({*transport, context.pcmCache, arguments, job});
                   }};
  };
  addCommand("mixPlay", mixPlay);
  addCommand("updateMix", updateMix);
  addCommand("seekPlayback", seekPlayback);
  addCommand("pausePlayback", [](const Call& call) { return call.transport.pausePlayback(); });
  addCommand("playClicks", playClicks);
  addCommand("startRecording", startRecording);
  addCommand("stopRecording", [](const Call& call) { return call.transport.stopRecording(); });
  addCommand("repairRecording", repairRecording);
  table["getRoute"] = {CommandQueue::Query, [&context](const Argument&, const Job&) {
                         return describeRoute(context.platform.audioDevice->getRoute());
                       }};
}

}  // namespace truetake
