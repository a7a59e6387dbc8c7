#include "commands.h"

namespace truetake {

void addCodecCommands(CommandTable&, EngineContext&) {}

}  // namespace truetake
