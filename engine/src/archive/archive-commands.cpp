#include "commands.h"

namespace truetake {

void addArchiveCommands(CommandTable&, EngineContext&) {}

}  // namespace truetake
