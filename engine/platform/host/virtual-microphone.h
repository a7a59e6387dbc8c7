// What the virtual input hears: a file, plus the output after the device's round-trip latency.
#pragma once

#include <vector>

#include "device/ring-buffer.h"
#include "dsp/resampler.h"
#include "virtual-settings.h"

namespace truetake {

class VirtualMicrophone {
 public:
  VirtualMicrophone(const VirtualSettings& settings, int outputSampleRate, int inputSampleRate);

  // Output thread.
  void addOutputFrames(const std::vector<float>& stereoFrames);

  // Input thread. readFrames needs canReadFrames to be true, which it is once the output has got that far.
  bool canReadFrames(int frameCount) const;
  std::vector<float> readFrames(int frameCount);

 private:
  void readFileBlock();

  const VirtualSettings& settings_;
  Resampler loopbackResampler_;
  RingBuffer<float> loopbackFrames_;
  Resampler fileResampler_;
  int64_t nextFileFrame_ = 0;
  std::vector<float> fileFrames_;
};

}  // namespace truetake
