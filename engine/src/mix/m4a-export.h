// Renders a graph from 0:00 to its end into an M4A file that decodes below the output ceiling.
#pragma once

#include <string>

#include "mix/mix-graph.h"
#include "platform.h"

namespace truetake {

// AAC encoding raises peaks by up to 3 dB, so the mix is limited below the ceiling. If the decoded file
// still exceeds it, the mix is limited further and encoded again, three times at most.
void exportM4a(MixGraph graph, const std::string& path, const Platform& platform, const Job& job);

}  // namespace truetake
