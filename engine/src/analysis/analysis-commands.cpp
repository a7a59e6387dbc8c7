#include "commands.h"

namespace truetake {

void addAnalysisCommands(CommandTable&, EngineContext&) {}

}  // namespace truetake
