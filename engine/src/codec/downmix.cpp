#include "codec/downmix.h"

#include <algorithm>
#include <vector>

namespace truetake {
namespace {

constexpr size_t kBlockFrameCount = 4096;

struct StereoGains {
  float left;
  float right;
};

// The coefficients of ITU-R BS.775, except that the LFE channel is kept: it can hold a beat's whole bass.
constexpr StereoGains kLeft = {1, 0};
constexpr StereoGains kRight = {0, 1};
constexpr StereoGains kCenter = {0.7071f, 0.7071f};
constexpr StereoGains kLfe = {0.5f, 0.5f};
constexpr StereoGains kLeftSurround = {0.7071f, 0};
constexpr StereoGains kRightSurround = {0, 0.7071f};
constexpr StereoGains kCenterSurround = {0.5f, 0.5f};

// Assumes the layout that FLAC defines for channelCount. Further channels alternate between the sides.
std::vector<StereoGains> getChannelGains(size_t channelCount) {
  std::vector<StereoGains> gains = {kLeft, kRight};
  if (channelCount != 4) gains.push_back(kCenter);
  if (channelCount >= 6) gains.push_back(kLfe);
  if (channelCount == 7) gains.push_back(kCenterSurround);
  for (size_t index = 0; gains.size() < channelCount; ++index) {
    gains.push_back(index % 2 == 0 ? kLeftSurround : kRightSurround);
  }
  return gains;
}

class DownmixDecoder final : public AudioDecoder {
 public:
  explicit DownmixDecoder(std::unique_ptr<AudioDecoder> source)
      : source_(std::move(source)),
        channelGains_(getChannelGains(static_cast<size_t>(source_->getFormat().channelCount))),
        sourceFrames_(kBlockFrameCount * channelGains_.size()) {}

  AudioFormat getFormat() const override { return {source_->getFormat().sampleRate, 2}; }
  int64_t getEstimatedFrameCount() const override { return source_->getEstimatedFrameCount(); }

  size_t readFrames(float* frames, size_t frameCapacity) override {
    const size_t frameCount =
        source_->readFrames(sourceFrames_.data(), std::min(frameCapacity, kBlockFrameCount));
    std::fill_n(frames, 2 * frameCount, 0.0f);
    const float* sample = sourceFrames_.data();
    for (size_t frame = 0; frame < frameCount; ++frame) {
      for (const StereoGains& gains : channelGains_) {
        frames[2 * frame] += gains.left * *sample;
        frames[2 * frame + 1] += gains.right * *sample;
        ++sample;
      }
    }
    return frameCount;
  }

 private:
  std::unique_ptr<AudioDecoder> source_;
  std::vector<StereoGains> channelGains_;
  std::vector<float> sourceFrames_;
};

}  // namespace

std::unique_ptr<AudioDecoder> downmixSurround(std::unique_ptr<AudioDecoder> source) {
  if (source->getFormat().channelCount <= 2) return source;
  return std::make_unique<DownmixDecoder>(std::move(source));
}

}  // namespace truetake
