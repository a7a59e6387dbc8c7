#include "commands.h"

namespace truetake {

void addTransportCommands(CommandTable&, EngineContext&) {}

}  // namespace truetake
