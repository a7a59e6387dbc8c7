#include "codec/wav-writer.h"

#include <algorithm>
#include <memory>

namespace truetake {

WavWriter::WavWriter(const std::string& path, AudioFormat format, SampleFormat sampleFormat)
    : file_(path, File::Mode::Create), layout_{.format = format, .sampleFormat = sampleFormat} {
  writeWavHeader(file_, layout_);
}

int64_t WavWriter::getFrameCount() const {
  const std::lock_guard lock(frameCountMutex_);
  return layout_.frameCount;
}

void WavWriter::writeFrames(int64_t startFrame, const float* frames, size_t frameCount) {
  if (frameCount == 0) return;
  const size_t sampleCount = frameCount * static_cast<size_t>(layout_.format.channelCount);
  const size_t byteCount = sampleCount * getBytesPerSample(layout_.sampleFormat);
  const int64_t offset = layout_.dataOffset + startFrame * layout_.getBytesPerFrame();
  if (layout_.sampleFormat == SampleFormat::Float32) {
    file_.writeBytes(offset, frames, byteCount);
  } else {
    const std::unique_ptr<uint8_t[]> bytes(new uint8_t[byteCount]);
    encodeSamples(layout_.sampleFormat, frames, bytes.get(), sampleCount);
    file_.writeBytes(offset, bytes.get(), byteCount);
  }

  const std::lock_guard lock(frameCountMutex_);
  layout_.frameCount = std::max(layout_.frameCount, startFrame + static_cast<int64_t>(frameCount));
}

void WavWriter::appendFrames(const float* frames, size_t frameCount) {
  writeFrames(getFrameCount(), frames, frameCount);
}

void WavWriter::finishFile() {
  writeWavHeader(file_, layout_);
}

}  // namespace truetake
