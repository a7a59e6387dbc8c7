// Each part of the engine adds its commands to the table, in its own *-commands.cpp.
#pragma once

#include "codec/pcm-cache.h"
#include "command-table.h"
#include "platform.h"

namespace truetake {

// What the commands share. It outlives the table, so a command may keep a reference to it.
struct EngineContext {
  EngineContext(Platform hostPlatform, EventSink eventSink)
      : platform(std::move(hostPlatform)),
        emitEvent(std::move(eventSink)),
        pcmCache(platform.cacheDirectory, *platform.systemCodec, platform.threadCount) {}

  Platform platform;
  EventSink emitEvent;
  PcmCache pcmCache;
};

void addAnalysisCommands(CommandTable& table, EngineContext& context);
void addArchiveCommands(CommandTable& table, EngineContext& context);
void addCodecCommands(CommandTable& table, EngineContext& context);
void addDemoCommands(CommandTable& table, EngineContext& context);
void addMixCommands(CommandTable& table, EngineContext& context);
void addTransportCommands(CommandTable& table, EngineContext& context);
void addTuningCommands(CommandTable& table, EngineContext& context);

}  // namespace truetake
