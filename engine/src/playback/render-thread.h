// Keeps an OutputStream filled from a PlaybackSource, at the hardware's sample rate.
#pragma once

#include <atomic>
#include <thread>
#include <vector>

#include "device/output-stream.h"
#include "dsp/resampler.h"
#include "playback/playback-source.h"

namespace truetake {

class RenderThread {
 public:
  // The stream is kept marginMs ahead of the longest callback. That is how long the thread may be held up
  // without an underrun, and it adds to the delay of a live change. The first frames are written on return.
  RenderThread(PlaybackSource& source, int sourceSampleRate, OutputStream& output, double marginMs);
  ~RenderThread();

 private:
  void fillOutput(double marginMs);

  PlaybackSource& source_;
  OutputStream& output_;
  Resampler resampler_;
  std::vector<float> unwrittenSamples_;
  std::atomic<bool> isStopping_ = false;
  std::thread thread_;
};

}  // namespace truetake
