#include "codec/pcm-reader.h"

#include <algorithm>
#include <array>

#include "support/engine-error.h"

namespace truetake {
namespace {

// Small enough for a thread's stack and the first-level cache.
constexpr int64_t kReadBufferByteCount = 32 * 1024;

}  // namespace

PcmReader::PcmReader(File file) : file_(std::move(file)) {
  const std::optional<WavLayout> layout = readWavLayout(file_);
  if (!layout) {
    throw EngineError(ErrorCode::DecodeFailed, file_.getPath(), " is not a 16-bit, 24-bit or float WAV");
  }
  layout_ = *layout;
}

void PcmReader::readFrames(int64_t startFrame, float* frames, size_t frameCount) const {
  const int64_t channelCount = layout_.format.channelCount;
  const int64_t bytesPerFrame = layout_.getBytesPerFrame();
  const int64_t endFrame = startFrame + static_cast<int64_t>(frameCount);
  const int64_t storedStart = std::clamp<int64_t>(0, startFrame, endFrame);
  const int64_t storedEnd = std::clamp(layout_.frameCount, storedStart, endFrame);
  const auto getDestination = [&](int64_t frame) { return frames + (frame - startFrame) * channelCount; };

  std::fill(frames, getDestination(storedStart), 0.0f);
  std::fill(getDestination(storedEnd), getDestination(endFrame), 0.0f);

  std::array<uint8_t, kReadBufferByteCount> bytes;
  const int64_t framesPerRead = kReadBufferByteCount / bytesPerFrame;
  for (int64_t frame = storedStart; frame < storedEnd; frame += framesPerRead) {
    const int64_t blockFrameCount = std::min(framesPerRead, storedEnd - frame);
    const auto byteCount = static_cast<size_t>(blockFrameCount * bytesPerFrame);
    if (file_.readBytes(layout_.dataOffset + frame * bytesPerFrame, bytes.data(), byteCount) < byteCount) {
      throw EngineError(ErrorCode::IoFailed, file_.getPath(), " was truncated while it was open");
    }
    decodeSamples(layout_.sampleFormat, bytes.data(), getDestination(frame),
                  static_cast<size_t>(blockFrameCount * channelCount));
  }
}

void PcmReader::readMonoFrames(int64_t startFrame, float* frames, size_t frameCount) const {
  if (layout_.format.channelCount == 1) return readFrames(startFrame, frames, frameCount);

  constexpr size_t kFramesPerRead = 4096;
  std::array<float, 2 * kFramesPerRead> stereoFrames;
  for (size_t offset = 0; offset < frameCount; offset += kFramesPerRead) {
    const size_t blockFrameCount = std::min(kFramesPerRead, frameCount - offset);
    readFrames(startFrame + static_cast<int64_t>(offset), stereoFrames.data(), blockFrameCount);
    for (size_t index = 0; index < blockFrameCount; ++index) {
      frames[offset + index] = 0.5f * (stereoFrames[2 * index] + stereoFrames[2 * index + 1]);
    }
  }
}

void requireMinSampleRate(const PcmReader& reader, const std::string& sourceName, int minSampleRate) {
  const int sampleRate = reader.getFormat().sampleRate;
  if (sampleRate >= minSampleRate) return;
  throw EngineError(ErrorCode::InvalidArgument, "the sampleRate of ", sourceName, " is ", sampleRate,
                    "; expected at least ", minSampleRate);
}

}  // namespace truetake
