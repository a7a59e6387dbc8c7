// Streaming sample rate conversion of interleaved frames. It allocates, so it is not for the audio thread.
#pragma once

#include <cstdint>
#include <memory>
#include <vector>

namespace r8b {
class CDSPResampler;
}

namespace truetake {

// The filter delay is compensated: output frame n is the signal at input time n × inputRate / outputRate.
// Output lags input by a filter block and comes in bursts. With equal rates, frames pass through at once.
class Resampler {
 public:
  enum class Profile {
    // Flat to 80 % of the lower Nyquist frequency, with a lag of 5 to 17 ms, longer at lower rates.
    LowLatency,
    // Flat to 92 %, with about four times that lag.
    FullBandwidth,
  };

  Resampler(int inputRate, int outputRate, int channelCount, Profile profile);
  ~Resampler();

  // The number of frames that a stream of inputFrameCount frames yields, once flushed.
  int64_t getOutputFrameCount(int64_t inputFrameCount) const;

  // Appends the frames that have become ready to `output`.
  void resampleFrames(const float* frames, size_t frameCount, std::vector<float>& output);
  // Ends the stream: appends the remaining frames to `output`, then calls resetStream().
  void flushFrames(std::vector<float>& output);
  // Discards buffered input, so that the next frame starts a new stream.
  void resetStream();

 private:
  void resampleBlock(const float* frames, size_t frameCount, std::vector<float>& output);

  int inputRate_;
  int outputRate_;
  std::vector<std::unique_ptr<r8b::CDSPResampler>> channelResamplers_;
  std::vector<double> channelInput_;
  int64_t inputFrameCount_ = 0;
  int64_t outputFrameCount_ = 0;
};

}  // namespace truetake
