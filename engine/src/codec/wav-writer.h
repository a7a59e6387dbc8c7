// Writes a WAV file. Until finishFile(), its header declares no length, so a crash leaves it readable.
#pragma once

#include <mutex>

#include "codec/wav-layout.h"
#include "support/file.h"

namespace truetake {

class WavWriter final : public AudioEncoder {
 public:
  WavWriter(const std::string& path, AudioFormat format, SampleFormat sampleFormat);

  // The end of the last frame written.
  int64_t getFrameCount() const;

  // Threads may write separate ranges at the same time.
  void writeFrames(int64_t startFrame, const float* frames, size_t frameCount);
  void appendFrames(const float* frames, size_t frameCount) override;
  void finishFile() override;
  void syncToStorage() const { file_.syncToStorage(); }
  // Hands over the open file. The writer cannot be used after this.
  File releaseFile() { return std::move(file_); }

 private:
  File file_;
  mutable std::mutex frameCountMutex_;
  WavLayout layout_;
};

}  // namespace truetake
