// Imports beat.mp3, tunes raw.wav and exports mix.wav, all in the working directory.
#include <filesystem>
#include <future>
#include <iostream>

#include "engine.h"
#include "host-platform.h"

using namespace truetake;
using Object = Value::Object;

static std::string getPath(const char* name) {
  return std::filesystem::absolute(name).string();
}

static void runCommand(const std::string& method, Value::Array arguments) {
  std::promise<Value> completion;
  const Value options = Object{{"cacheDirectory", getPath("cache")}};
  Engine engine(createHostPlatform(Argument(options, "options")),
                [&](const std::string& name, Value payload) {
                  if (name == "completion") completion.set_value(std::move(payload));
                });
  engine.startCall(1, method, std::move(arguments));

  const Value payload = completion.get_future().get();
  const Argument outcome(payload, "completion");
  if (!outcome["error"].isPresent()) return;
  std::cerr << method << ": " << outcome["error"]["message"].getString() << '\n';
  std::exit(1);
}

int main() {
  runCommand("importBeat", {getPath("beat.mp3"), getPath("song")});

  const Object settings = {{"rawPath", getPath("raw.wav")},
                           {"tunedPath", getPath("tuned.wav")},
                           {"pitchCurvePath", getPath("take.pitch")},
                           {"key", 9},
                           {"scale", "minor"},
                           {"strength", 80},
                           {"speedMs", 40},
                           {"keepVibrato", true}};
  runCommand("renderTune", {"take", settings});

  const Object segment = {
      {"path", getPath("tuned.wav")}, {"startMs", 250}, {"sourceOffsetMs", 0}, {"durationMs", 3000}};
  const Object beat = {{"path", getPath("song/beat.wav")}, {"gainDb", 3}};
  const Object vocal = {{"gainDb", 3}, {"reverb", 0.3}, {"segments", Value::Array{segment}}};
  const Object graph = {{"sampleRate", 48000}, {"beat", beat}, {"vocal", vocal}};
  runCommand(
      "exportMix",
      {Object{{"graph", graph}, {"format", "wav"}, {"content", "mix"}, {"outputPath", getPath("mix.wav")}}});
}
