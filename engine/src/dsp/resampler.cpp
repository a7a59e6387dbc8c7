#include "dsp/resampler.h"

// Single-precision FFTs are twice as fast, and their noise is below the stop band.
#define R8B_PFFFT 1
#include <audioapi/dsp/r8brain/CDSPResampler.h>

#include <algorithm>

namespace truetake {
namespace {

constexpr size_t kBlockFrameCount = 1024;
// Aliases stay 20 dB below the quantisation noise of a 16-bit export.
constexpr double kStopBandAttenuationDb = 120;

// r8brain measures the transition band from the −3 dB point to the Nyquist frequency.
double getTransitionBandPercent(Resampler::Profile profile) {
  return profile == Resampler::Profile::LowLatency ? 14 : 5;
}

}  // namespace

Resampler::Resampler(int inputRate, int outputRate, int channelCount, Profile profile)
    : inputRate_(inputRate), outputRate_(outputRate), channelInput_(kBlockFrameCount) {
  for (int channel = 0; channel < channelCount; ++channel) {
    channelResamplers_.push_back(std::make_unique<r8b::CDSPResampler>(
        inputRate, outputRate, kBlockFrameCount, getTransitionBandPercent(profile), kStopBandAttenuationDb));
  }
}

Resampler::~Resampler() = default;

int64_t Resampler::getOutputFrameCount(int64_t inputFrameCount) const {
  return (inputFrameCount * outputRate_ + inputRate_ / 2) / inputRate_;
}

void Resampler::resampleFrames(const float* frames, size_t frameCount, std::vector<float>& output) {
  for (size_t offset = 0; offset < frameCount; offset += kBlockFrameCount) {
    resampleBlock(frames + offset * channelResamplers_.size(),
                  std::min(kBlockFrameCount, frameCount - offset), output);
  }
}

void Resampler::flushFrames(std::vector<float>& output) {
  const size_t channelCount = channelResamplers_.size();
  const int64_t totalFrameCount = getOutputFrameCount(inputFrameCount_);
  const std::vector<float> silence(kBlockFrameCount * channelCount);
  while (outputFrameCount_ < totalFrameCount) resampleBlock(silence.data(), kBlockFrameCount, output);
  output.resize(output.size() - static_cast<size_t>(outputFrameCount_ - totalFrameCount) * channelCount);
  resetStream();
}

void Resampler::resetStream() {
  for (const auto& channelResampler : channelResamplers_) channelResampler->clear();
  inputFrameCount_ = 0;
  outputFrameCount_ = 0;
}

void Resampler::resampleBlock(const float* frames, size_t frameCount, std::vector<float>& output) {
  const size_t channelCount = channelResamplers_.size();
  const size_t outputOffset = output.size();
  size_t readyFrameCount = 0;
  for (size_t channel = 0; channel < channelCount; ++channel) {
    for (size_t frame = 0; frame < frameCount; ++frame) {
      channelInput_[frame] = frames[frame * channelCount + channel];
    }
    double* channelOutput = nullptr;
    readyFrameCount = static_cast<size_t>(channelResamplers_[channel]->process(
        channelInput_.data(), static_cast<int>(frameCount), channelOutput));
    output.resize(outputOffset + readyFrameCount * channelCount);
    for (size_t frame = 0; frame < readyFrameCount; ++frame) {
      output[outputOffset + frame * channelCount + channel] = static_cast<float>(channelOutput[frame]);
    }
  }
  inputFrameCount_ += static_cast<int64_t>(frameCount);
  outputFrameCount_ += static_cast<int64_t>(readyFrameCount);
}

}  // namespace truetake
