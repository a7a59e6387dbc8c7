// Turns the arguments of the transport commands into plans. docs/engine.md describes them.
#pragma once

#include "playback/playback-plan.h"
#include "recording/recording-plan.h"

namespace truetake {

struct TakePlans {
  PlaybackPlan playback;
  RecordingPlan recording;
};

double parseSongPositionMs(const Argument& positionMs);
std::optional<FrameRange> parseLoop(const Argument& loop, int sampleRate);

// Each takes the whole argument array of its command.
PlaybackPlan parseMixPlayArguments(const Argument& arguments, PcmCache& pcmCache, const Job& job);
PlaybackPlan parsePlayClicksArguments(const Argument& arguments);
TakePlans parseStartRecordingArguments(const Argument& arguments, PcmCache& pcmCache, const Job& job);

}  // namespace truetake
