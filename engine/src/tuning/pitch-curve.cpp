#include "tuning/pitch-curve.h"

#include <algorithm>

namespace truetake {

PitchCurve createDetectedCurve(const std::vector<VoicedSegment>& segments, size_t frameCount) {
  PitchCurve curve(frameCount);
  for (const VoicedSegment& segment : segments) {
    for (size_t offset = 0; offset < segment.frameCents.size(); ++offset) {
      curve.at(segment.firstFrame + offset).detectedCents = segment.frameCents[offset];
    }
  }
  return curve;
}

void setTunedCents(PitchCurve& curve, const VoicedSegment& segment, const std::vector<float>& correctionCents,
                   int sampleRate) {
  const std::vector<float> frameCorrectionCents = averageOverFrames(segment, correctionCents, sampleRate);
  for (size_t offset = 0; offset < frameCorrectionCents.size(); ++offset) {
    PitchCurveFrame& frame = curve.at(segment.firstFrame + offset);
    frame.tunedCents = frame.detectedCents + frameCorrectionCents[offset];
  }
}

PitchCurve samplePitchCurve(const PitchCurve& curve, double startMs, double endMs, double stepMs) {
  const double limitMs = std::min(endMs, static_cast<double>(curve.size()) * kPitchFrameMs);
  PitchCurve sampledCurve;
  for (int index = 0; startMs + index * stepMs < limitMs; ++index) {
    const int64_t nearestFrame = std::llround((startMs + index * stepMs) / kPitchFrameMs);
    const int64_t frame = std::min<int64_t>(nearestFrame, std::ssize(curve) - 1);
    sampledCurve.push_back(frame < 0 ? PitchCurveFrame() : curve[static_cast<size_t>(frame)]);
  }
  return sampledCurve;
}

}  // namespace truetake
