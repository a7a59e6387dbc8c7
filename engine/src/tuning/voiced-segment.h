// The result of analysis: a run of voiced frames and the glottal cycles inside it.
#pragma once

#include <cstddef>
#include <vector>

namespace truetake {

// One glottal cycle. Both fields are in samples of the take, and fractional.
struct PitchMark {
  // The centre of the cycle's energy.
  double position;
  // The lag at which the waveform repeats. It differs from the distance to the next mark while the
  // energy moves within the cycle, as it does between two vowels.
  double period;
};

struct VoicedSegment {
  size_t firstFrame = 0;
  std::vector<float> frameCents;
  std::vector<PitchMark> marks;
};

// Returns the fractional index into segment.frameCents of a sample position, clamped to the segment.
double getFrameOffset(const VoicedSegment& segment, double position, double sampleRate);

// Interpolates linearly between per-frame values.
double interpolateFrames(const std::vector<float>& frameValues, double frameOffset);

// Converts one value for each mark into one for each frame, by averaging the cycles around the frame.
std::vector<float> averageOverFrames(const VoicedSegment& segment, const std::vector<float>& markValues,
                                     int sampleRate);

}  // namespace truetake
