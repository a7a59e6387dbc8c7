// The .peaks file that is stored with a song. docs/beat-files.md gives its format.
#pragma once

#include <optional>
#include <string>

#include "waveform/waveform-levels.h"

namespace truetake {

// audioByteCount is the size of the audio file that `peaks` describes.
void writeWaveformFile(const std::string& path, const WaveformLevel& peaks, uint64_t audioByteCount);

// Returns nothing if the file is missing, damaged, of another version, or for audio of another size.
std::optional<WaveformLevel> readWaveformFile(const std::string& path, uint64_t audioByteCount);

}  // namespace truetake
