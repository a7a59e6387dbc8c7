#include "commands.h"

namespace truetake {

void addTuningCommands(CommandTable&, EngineContext&) {}

}  // namespace truetake
