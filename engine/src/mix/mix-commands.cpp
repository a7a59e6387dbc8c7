#include "commands.h"

namespace truetake {

void addMixCommands(CommandTable&, EngineContext&) {}

}  // namespace truetake
