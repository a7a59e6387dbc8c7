#include "demo/demo-beat.h"

#include <string_view>

#include "demo/instruments.h"
#include "dsp/vector-math.h"

namespace truetake {
namespace {

// A step is a sixteenth note.
constexpr int kStepCount = 32;
constexpr int kStepFrameCount = kDemoSampleRate * 60 / kDemoBpm / 4;
// Swing: every second step is late by this much.
constexpr int kSwingFrameCount = kStepFrameCount / 8;
// −3 dBFS, so that at 0 dB the beat's true peak stays under the limiter's ceiling.
constexpr float kBeatPeak = 0.708f;

// One character for each step: a velocity from 1 to 9, or a rest.
// clang-format off
constexpr std::string_view kKickPattern      = "9.....7...9.....9..6....8.8.....";
constexpr std::string_view kSnarePattern     = "....9.......9.......9..2....9...";
constexpr std::string_view kClosedHatPattern = "9.6.9.649.6.9...9.6.9.6.94649.65";
constexpr std::string_view kOpenHatPattern   = "..............9.................";
// clang-format on

struct BassNote {
  int step;
  int stepCount;
  int semitonesAboveRoot;
};

// A1.
constexpr double kBassRootHz = 55;
constexpr BassNote kBassLine[] = {{0, 5, 0},  {6, 3, 0},  {10, 4, 3}, {14, 2, 2}, {16, 3, 0},
                                  {19, 4, 0}, {24, 2, 7}, {26, 3, 3}, {30, 2, -2}};

// `pan` runs from −1, left, to 1, right.
void addSound(std::vector<float>& frames, const Sound& sound, int step, float gain, float pan) {
  const auto startFrame = static_cast<size_t>(step * kStepFrameCount + step % 2 * kSwingFrameCount);
  for (size_t index = 0; index < sound.size(); ++index) {
    float* frame = &frames[2 * (startFrame + index) % frames.size()];
    frame[0] += gain * (1 - pan) * sound[index];
    frame[1] += gain * (1 + pan) * sound[index];
  }
}

void addDrum(std::vector<float>& frames, const Sound& sound, std::string_view pattern, float gain,
             float pan) {
  for (int step = 0; step < kStepCount; ++step) {
    if (pattern[step] != '.') addSound(frames, sound, step, gain * (pattern[step] - '0') / 9, pan);
  }
}

}  // namespace

std::vector<float> createDemoBeat() {
  std::vector<float> frames(2 * kStepCount * kStepFrameCount);
  const double stepDuration = static_cast<double>(kStepFrameCount) / kDemoSampleRate;
  addDrum(frames, createKick(), kKickPattern, 1, 0);
  addDrum(frames, createSnare(), kSnarePattern, 0.7f, -0.05f);
  addDrum(frames, createHiHat(0.4 * stepDuration), kClosedHatPattern, 0.3f, 0.3f);
  addDrum(frames, createHiHat(2 * stepDuration), kOpenHatPattern, 0.22f, -0.3f);
  for (const BassNote& note : kBassLine) {
    const double frequencyHz = kBassRootHz * std::exp2(note.semitonesAboveRoot / 12.0);
    addSound(frames, createBassNote(frequencyHz, note.stepCount * stepDuration), note.step, 0.3f, 0);
  }

  const float gain = kBeatPeak / findPeakMagnitude(frames.data(), frames.size());
  for (float& sample : frames) sample *= gain;
  return frames;
}

}  // namespace truetake
