// The stored pitch curve of a take. docs/tuning.md specifies the format.
#pragma once

#include <string>

#include "tuning/pitch-curve.h"

namespace truetake {

void writePitchCurveFile(const std::string& path, const PitchCurve& curve);

// Throws DecodeFailed unless the file is a complete pitch curve of a known version.
PitchCurve readPitchCurveFile(const std::string& path);

}  // namespace truetake
