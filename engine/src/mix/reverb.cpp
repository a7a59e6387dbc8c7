#include "mix/reverb.h"

#include "dsp/units.h"

namespace truetake {
namespace {

constexpr size_t kLineCount = 16;
// The shortest is the pre-delay, which keeps words clear of their reverb. No two are in a simple ratio, and
// their sum gives about one resonance per hertz, too dense for any one to ring.
constexpr std::array<double, kLineCount> kLineDelaysMs = {23.1, 26.3, 29.9, 33.7, 37.3, 41.9, 45.1, 50.9,
                                                          56.3, 61.7, 66.1, 73.3, 81.1, 88.7, 97.1, 106.3};
// Spread each echo over the gap to the next, so that a consonant does not flutter.
constexpr std::array kDiffuserDelaysMs = {2.1, 3.4, 5.5, 8.8};
constexpr float kDiffuserFeedback = 0.6f;

// The time to decay by 60 dB, at 0 Hz and at the Nyquist frequency.
constexpr double kLowDecayMs = 1400;
constexpr double kHighDecayMs = 250;

// Passes 200 Hz to 6 kHz, so that neither plosives nor sibilants reverberate.
constexpr BiquadDesign kSendFilter = {.frequencyHz = 1100, .quality = 0.18, .bandGain = 1};
// Makes the reverb of a voice about 2 dB quieter than the voice.
constexpr float kOutputGain = 0.75f;
// Two rows of the Hadamard matrix. They are orthogonal, so the channels are uncorrelated.
constexpr size_t kLeftRow = 5;
constexpr size_t kRightRow = 10;

// −400 dB. In silence the lines settle at this level and never decay into denormal numbers, which are slow.
constexpr float kAntiDenormalOffset = 1e-20f;

using LineFrames = std::array<Float4, kLineCount>;

// Includes the factor that makes the Hadamard matrix lossless.
Float4 computeLineGain(double delayMs, double decayMs) {
  return Float4{} + static_cast<float>(convertDbToGain(-60 * delayMs / decayMs) / std::sqrt(kLineCount));
}

LineFrames applyButterflies(const LineFrames& input) {
  LineFrames output;
  for (size_t pair = 0; pair < kLineCount / 2; ++pair) {
    output[pair] = input[2 * pair] + input[2 * pair + 1];
    output[pair + kLineCount / 2] = input[2 * pair] - input[2 * pair + 1];
  }
  return output;
}

// Feeds every line into every other, in log2(kLineCount) stages.
LineFrames applyHadamardMatrix(const LineFrames& input) {
  return applyButterflies(applyButterflies(applyButterflies(applyButterflies(input))));
}

}  // namespace

Reverb::Reverb(int sampleRate) : sendFilter_(kSendFilter, sampleRate) {
  const auto addLine = [&](double delayMs) {
    return memory_.addLine(static_cast<size_t>(convertMsToFrames(delayMs, sampleRate)));
  };
  for (const double delayMs : kDiffuserDelaysMs) diffusers_.push_back(addLine(delayMs));
  for (const double delayMs : kLineDelaysMs) {
    const Float4 lowGain = computeLineGain(delayMs, kLowDecayMs);
    const Float4 highGain = computeLineGain(delayMs, kHighDecayMs);
    lines_.push_back({.delay = addLine(delayMs),
                      .currentGain = (lowGain + highGain) / 2,
                      .previousGain = (lowGain - highGain) / 2});
  }
}

Float4 Reverb::FeedbackLine::readDampedFrames(const float* cursor) const {
  const float* delayed = cursor + delay.readOffset;
  return currentGain * loadFloat4(delayed) + previousGain * loadFloat4(delayed - 1);
}

MonoBlock Reverb::createDiffusedSend(const StereoBlock& input) {
  MonoBlock send;
  for (size_t index = 0; index < kMixBlockFrameCount; ++index)
    send[index] = 0.5f * (input[0][index] + input[1][index]);
  sendFilter_.filterSamples(send.data(), send.size());
  for (float& sample : send) sample += kAntiDenormalOffset;

  for (const DelayLine diffuser : diffusers_) {
    float* cursor = memory_.getCursor();
    for (size_t index = 0; index < kMixBlockFrameCount; index += 4, cursor += 4) {
      const Float4 delayed = loadFloat4(cursor + diffuser.readOffset);
      const Float4 stored = loadFloat4(&send[index]) + kDiffuserFeedback * delayed;
      storeFloat4(cursor + diffuser.writeOffset, stored);
      storeFloat4(&send[index], delayed - kDiffuserFeedback * stored);
    }
  }
  return send;
}

StereoBlock Reverb::processBlock(const StereoBlock& input) {
  const MonoBlock send = createDiffusedSend(input);
  const FeedbackLine* lines = lines_.data();
  float* cursor = memory_.getCursor();
  StereoBlock output;
  for (size_t index = 0; index < kMixBlockFrameCount; index += 4, cursor += 4) {
    LineFrames damped;
    for (size_t line = 0; line < kLineCount; ++line) damped[line] = lines[line].readDampedFrames(cursor);
    const LineFrames mixed = applyHadamardMatrix(damped);
    const Float4 sendFrames = loadFloat4(&send[index]);
    for (size_t line = 0; line < kLineCount; ++line)
      storeFloat4(cursor + lines[line].delay.writeOffset, mixed[line] + sendFrames);
    storeFloat4(&output[0][index], kOutputGain * mixed[kLeftRow]);
    storeFloat4(&output[1][index], kOutputGain * mixed[kRightRow]);
  }
  memory_.advanceBlock();
  return output;
}

}  // namespace truetake
