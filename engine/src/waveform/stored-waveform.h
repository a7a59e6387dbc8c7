// The waveform of an audio file, computed once and then read from its .peaks file.
#pragma once

#include "platform.h"
#include "waveform/waveform-levels.h"

namespace truetake {

// Creates waveformPath unless it already describes audioPath.
WaveformLevel loadWaveform(const std::string& audioPath, const std::string& waveformPath,
                           const Platform& platform, const Job& job);

}  // namespace truetake
