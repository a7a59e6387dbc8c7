// The detected and tuned pitch of every frame of a take, as the TUNE lane draws them.
#pragma once

#include <vector>

#include "tuning/voiced-segment.h"

namespace truetake {

// A4 is 6900, and 0 is unvoiced.
struct PitchCurveFrame {
  float detectedCents = 0;
  float tunedCents = 0;
};

using PitchCurve = std::vector<PitchCurveFrame>;

// Every tunedCents of the result is 0.
PitchCurve createDetectedCurve(const std::vector<VoicedSegment>& segments, size_t frameCount);

// Sets tunedCents for the frames of `segment`, from the correction of each of its marks.
void setTunedCents(PitchCurve& curve, const VoicedSegment& segment, const std::vector<float>& correctionCents,
                   int sampleRate);

// Element i is the frame nearest to startMs + i × stepMs. Times before 0 are unvoiced, and the result
// stops before endMs or at the end of the curve.
PitchCurve samplePitchCurve(const PitchCurve& curve, double startMs, double endMs, double stepMs);

}  // namespace truetake
