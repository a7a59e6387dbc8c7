#include "commands.h"

namespace truetake {

void addDemoCommands(CommandTable&, EngineContext&) {}

}  // namespace truetake
