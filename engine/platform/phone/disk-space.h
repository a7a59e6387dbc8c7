// The phones' AAC encoders write their own files and report a full disk as a generic error, or not at all.
#pragma once

#include <string>

namespace truetake {

// Throws NoSpace if the volume of `outputPath` has almost no space left. The file need not exist.
void throwIfDiskFull(const std::string& outputPath);

}  // namespace truetake
