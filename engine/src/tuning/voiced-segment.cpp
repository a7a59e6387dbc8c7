#include "tuning/voiced-segment.h"

#include <algorithm>

namespace truetake {
namespace {

// Half the width of the triangular averaging window. It removes jitter and keeps 95 % of an 8 Hz vibrato.
constexpr double kAveragingRadiusFrames = 1.5;

}  // namespace

double getFrameOffset(const VoicedSegment& segment, double position, double sampleRate) {
  const double offset =
      position / getSamplesPerPitchFrame(sampleRate) - static_cast<double>(segment.firstFrame);
  return std::clamp(offset, 0.0, static_cast<double>(segment.frameCents.size() - 1));
}

double interpolateFrames(const std::vector<float>& frameValues, double frameOffset) {
  const auto index = static_cast<size_t>(frameOffset);
  const float next = frameValues[std::min(index + 1, frameValues.size() - 1)];
  return frameValues[index] + (frameOffset - static_cast<double>(index)) * (next - frameValues[index]);
}

std::vector<float> averageOverFrames(const VoicedSegment& segment, const std::vector<float>& markValues,
                                     int sampleRate) {
  const std::vector<PitchMark>& marks = segment.marks;
  const double samplesPerFrame = getSamplesPerPitchFrame(sampleRate);
  const double radius = kAveragingRadiusFrames * samplesPerFrame;

  std::vector<float> frameValues(segment.frameCents.size());
  size_t firstIndex = 0;
  for (size_t frame = 0; frame < frameValues.size(); ++frame) {
    const double center = static_cast<double>(segment.firstFrame + frame) * samplesPerFrame;
    while (firstIndex + 1 < marks.size() && marks[firstIndex].getMidpoint() <= center - radius) ++firstIndex;
    double sum = 0;
    double weightSum = 0;
    for (size_t index = firstIndex; index < marks.size(); ++index) {
      const double weight = radius - std::abs(marks[index].getMidpoint() - center);
      if (weight <= 0) break;
      sum += weight * markValues[index];
      weightSum += weight;
    }
    frameValues[frame] = weightSum > 0 ? static_cast<float>(sum / weightSum) : markValues[firstIndex];
  }
  return frameValues;
}

}  // namespace truetake
