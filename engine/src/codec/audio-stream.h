// Forward-only sources and sinks of interleaved float frames.
#pragma once

#include <cstddef>
#include <cstdint>

namespace truetake {

struct AudioFormat {
  int sampleRate = 0;
  int channelCount = 0;
};

class AudioDecoder {
 public:
  virtual ~AudioDecoder() = default;

  // The format of the decoded frames. More than two channels are in WAV order (L R C LFE Ls Rs).
  virtual AudioFormat getFormat() const = 0;
  // The length that the file declares, or 0 if it is unknown. It may be wrong, so it only scales progress.
  virtual int64_t getEstimatedFrameCount() const { return 0; }
  // Returns the number of frames read, at most frameCapacity; 0 means the end of the stream.
  virtual size_t readFrames(float* frames, size_t frameCapacity) = 0;
};

class AudioEncoder {
 public:
  // Destroying an encoder before finishFile() releases it and leaves an incomplete file.
  virtual ~AudioEncoder() = default;

  virtual void appendFrames(const float* frames, size_t frameCount) = 0;
  virtual void finishFile() = 0;
};

}  // namespace truetake
