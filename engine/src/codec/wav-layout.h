// Where the samples of a RIFF WAV file are, for the encodings that the engine reads in place.
#pragma once

#include <cstdint>
#include <optional>

#include "codec/audio-stream.h"
#include "codec/sample-format.h"
#include "support/file.h"

namespace truetake {

// The size of the header that writeWavHeader writes.
constexpr int64_t kWavHeaderByteCount = 44;

struct WavLayout {
  AudioFormat format;
  SampleFormat sampleFormat = SampleFormat::Int16;
  int64_t dataOffset = kWavHeaderByteCount;
  int64_t frameCount = 0;
  // False if frameCount comes from the size of the file and not from its header.
  bool isComplete = true;

  int64_t getBytesPerFrame() const {
    return format.channelCount * static_cast<int64_t>(getBytesPerSample(sampleFormat));
  }
};

// Returns nothing unless `file` is a mono or stereo WAV in a SampleFormat. A data size of 0, which an
// unfinished file has, or one beyond the end of the file is replaced by the bytes that are present.
std::optional<WavLayout> readWavLayout(const File& file);

// layout.dataOffset must be kWavHeaderByteCount.
void writeWavHeader(const File& file, const WavLayout& layout);

}  // namespace truetake
