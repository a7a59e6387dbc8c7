#include "virtual-microphone.h"

#include "dsp/units.h"

namespace truetake {
namespace {

// Above the longest round trip plus the output's longest lead over the input.
constexpr double kLoopbackCapacityMs = 6000;
constexpr int64_t kFileBlockFrameCount = 1024;

}  // namespace

VirtualMicrophone::VirtualMicrophone(const VirtualSettings& settings, int outputSampleRate,
                                     int inputSampleRate)
    : settings_(settings),
      loopbackResampler_(outputSampleRate, inputSampleRate, 1, Resampler::Profile::LowLatency),
      loopbackFrames_(convertMsToFrames(kLoopbackCapacityMs, inputSampleRate)),
      fileResampler_(settings.microphone ? settings.microphone->getFormat().sampleRate : inputSampleRate,
                     inputSampleRate, 1, Resampler::Profile::FullBandwidth) {
  const double roundTripMs =
      settings.outputLatencyMs + settings.unreportedLatencyMs + settings.inputLatencyMs;
  const std::vector<float> silence(static_cast<size_t>(convertMsToFrames(roundTripMs, inputSampleRate)));
  loopbackFrames_.writeElements(silence.data(), std::ssize(silence));
}

void VirtualMicrophone::addOutputFrames(const std::vector<float>& stereoFrames) {
  if (settings_.loopbackGain == 0) return;
  std::vector<float> monoFrames(stereoFrames.size() / 2);
  for (size_t index = 0; index < monoFrames.size(); ++index) {
    monoFrames[index] = static_cast<float>(settings_.loopbackGain) *
                        (stereoFrames[2 * index] + stereoFrames[2 * index + 1]) / 2;
  }
  std::vector<float> resampledFrames;
  loopbackResampler_.resampleFrames(monoFrames.data(), monoFrames.size(), resampledFrames);
  loopbackFrames_.writeElements(resampledFrames.data(), std::ssize(resampledFrames));
}

bool VirtualMicrophone::canReadFrames(int frameCount) const {
  return settings_.loopbackGain == 0 || loopbackFrames_.getReadableCount() >= frameCount;
}

std::vector<float> VirtualMicrophone::readFrames(int frameCount) {
  std::vector<float> frames(static_cast<size_t>(frameCount));
  if (settings_.loopbackGain != 0) loopbackFrames_.readElements(frames.data(), frameCount);
  if (settings_.microphone) {
    while (fileFrames_.size() < frames.size()) readFileBlock();
    for (size_t index = 0; index < frames.size(); ++index) frames[index] += fileFrames_[index];
    fileFrames_.erase(fileFrames_.begin(), fileFrames_.begin() + frameCount);
  }
  return frames;
}

void VirtualMicrophone::readFileBlock() {
  int64_t frameCount = kFileBlockFrameCount;
  if (const int64_t fileFrameCount = settings_.microphone->getFrameCount();
      settings_.isMicrophoneRepeated && fileFrameCount > 0) {
    nextFileFrame_ %= fileFrameCount;
    frameCount = std::min(frameCount, fileFrameCount - nextFileFrame_);
  }
  std::vector<float> block(static_cast<size_t>(frameCount));
  settings_.microphone->readMonoFrames(nextFileFrame_, block.data(), block.size());
  fileResampler_.resampleFrames(block.data(), block.size(), fileFrames_);
  nextFileFrame_ += frameCount;
}

}  // namespace truetake
