// The stored pitch curve of a take. docs/tuning.md specifies the format.
#pragma once

#include <string>
#include <vector>

namespace truetake {

// A4 is 6900, and 0 is unvoiced.
struct PitchCurveFrame {
  float detectedCents = 0;
  float tunedCents = 0;
};

using PitchCurve = std::vector<PitchCurveFrame>;

void writePitchCurveFile(const std::string& path, const PitchCurve& curve);

// Throws DecodeFailed unless the file is a complete pitch curve of a known version.
PitchCurve readPitchCurveFile(const std::string& path);

}  // namespace truetake
