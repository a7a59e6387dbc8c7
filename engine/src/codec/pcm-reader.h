// Sample-exact random access to a WAV file. Threads can share one reader.
#pragma once

#include "codec/wav-layout.h"
#include "support/file.h"

namespace truetake {

class PcmReader {
 public:
  // Throws DecodeFailed unless readWavLayout accepts the file. PcmCache opens every other format.
  explicit PcmReader(File file);
  explicit PcmReader(const std::string& path) : PcmReader(File(path, File::Mode::Read)) {}

  AudioFormat getFormat() const { return layout_.format; }
  SampleFormat getSampleFormat() const { return layout_.sampleFormat; }
  int64_t getFrameCount() const { return layout_.frameCount; }

  // Reads interleaved frames. Those before frame 0 or past the end are zeros.
  void readFrames(int64_t startFrame, float* frames, size_t frameCount) const;
  // Like readFrames, with the mean of the channels in each frame.
  void readMonoFrames(int64_t startFrame, float* frames, size_t frameCount) const;

 private:
  File file_;
  WavLayout layout_;
};

// Throws InvalidArgument below minSampleRate. The message refers to `reader` as sourceName.
void requireMinSampleRate(const PcmReader& reader, const std::string& sourceName, int minSampleRate);

}  // namespace truetake
