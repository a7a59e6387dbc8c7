// Renders a graph from 0:00 to its end into a 16-bit WAV file.
#pragma once

#include <string>

#include "mix/mix-graph.h"

namespace truetake {

void exportWav(const MixGraph& graph, const std::string& path, int threadCount, const Job& job);

}  // namespace truetake
