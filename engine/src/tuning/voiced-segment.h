// The result of analysis: a run of voiced frames and the glottal cycles inside it.
#pragma once

#include <cstddef>
#include <vector>

#include "tuning/pitch-units.h"

namespace truetake {

// One glottal cycle. Its position and period are in samples of the take, and fractional.
struct PitchMark {
  // The glottal pulse, where the cycle's energy is highest.
  double position;
  // The lag at which the waveform repeats. It differs from the distance to the next mark while the
  // pulse moves within the cycle, as it does between two vowels.
  float period;
  // 0 for a sinusoid, rising to 1 for a voice that is rich in harmonics.
  float brightness;

  double getCents(double sampleRate) const { return convertHzToCents(sampleRate / period); }
  // The instant that `period` describes.
  double getMidpoint() const { return position + period / 2; }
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
