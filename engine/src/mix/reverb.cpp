#include "mix/reverb.h"

#include "dsp/units.h"

namespace truetake {
namespace {

constexpr size_t kLineCount = 16;
constexpr std::array<double, kLineCount> kLineDelaysMs = {23.1, 26.3, 29.9, 33.7, 37.3, 41.9, 46.1, 50.9,
                                                          56.3, 61.7, 67.9, 74.3, 81.1, 88.7, 97.1, 106.3};
constexpr std::array kDiffuserDelaysMs = {2.1, 3.4, 5.5, 8.8};
constexpr float kDiffuserFeedback = 0.6f;
constexpr double kLowDecayMs = 1400;
constexpr double kHighDecayMs = 250;
constexpr double kHighPassHz = 160;
constexpr float kOutputGain = 0.25f;

using LineFrames = std::array<Float4, kLineCount>;

DelayLine createDelayLine(double delayMs, int sampleRate) {
  return DelayLine(static_cast<size_t>(convertMsToFrames(delayMs / 4, sampleRate)));
}

void applyHadamardMatrix(LineFrames& frames) {
  for (size_t stride = 1; stride < kLineCount; stride *= 2) {
    const LineFrames input = frames;
    for (size_t pair = 0; pair < kLineCount / 2; ++pair) {
      frames[pair] = input[2 * pair] + input[2 * pair + 1];
      frames[pair + kLineCount / 2] = input[2 * pair] - input[2 * pair + 1];
    }
  }
}

}  // namespace

Reverb::Reverb(int sampleRate) : highPass_({.frequencyHz = kHighPassHz, .highGain = 1}, sampleRate) {
  for (const double delayMs : kDiffuserDelaysMs) diffusers_.push_back(createDelayLine(delayMs, sampleRate));
  for (const double delayMs : kLineDelaysMs) {
    const double lowGain = convertDbToGain(-60 * delayMs / kLowDecayMs) / 4;
    const double highGain = convertDbToGain(-60 * delayMs / kHighDecayMs) / 4;
    lines_.push_back({createDelayLine(delayMs, sampleRate), static_cast<float>((lowGain + highGain) / 2),
                      static_cast<float>((lowGain - highGain) / 2)});
  }
}

Float4 Reverb::FeedbackLine::readDampedFrames() {
  const Float4 current = delay.readFrames();
  const Float4 previous = {previousSample, current[0], current[1], current[2]};
  previousSample = current[3];
  return currentGain * current + previousGain * previous;
}

Float4 Reverb::diffuseFrames(Float4 frames) {
  for (DelayLine& diffuser : diffusers_) {
    const Float4 delayed = diffuser.readFrames();
    const Float4 stored = frames + kDiffuserFeedback * delayed;
    diffuser.writeFrames(stored);
    frames = delayed - kDiffuserFeedback * stored;
  }
  return frames;
}

StereoBlock Reverb::processBlock(const StereoBlock& input) {
  MonoBlock send;
  for (size_t index = 0; index < kMixBlockFrameCount; ++index)
    send[index] = 0.5f * (input[0][index] + input[1][index]);
  highPass_.filterSamples(send.data(), send.size());

  StereoBlock output;
  for (size_t index = 0; index < kMixBlockFrameCount; index += 4) {
    const Float4 diffused = diffuseFrames(loadFloat4(&send[index]));
    LineFrames frames;
    for (size_t line = 0; line < kLineCount; ++line) frames[line] = lines_[line].readDampedFrames();
    applyHadamardMatrix(frames);
    storeFloat4(&output[0][index], kOutputGain * frames[5]);
    storeFloat4(&output[1][index], kOutputGain * frames[10]);
    for (size_t line = 0; line < kLineCount; ++line) lines_[line].delay.writeFrames(frames[line] + diffused);
  }
  return output;
}

}  // namespace truetake
