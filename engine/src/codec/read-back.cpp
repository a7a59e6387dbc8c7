#include "codec/read-back.h"

#include "codec/audio-file.h"
#include "codec/decode-blocks.h"
#include "dsp/vector-math.h"
#include "waveform/waveform-builder.h"

namespace truetake {

AudioSummary readBackFile(const std::string& path, const Platform& platform, const Job& job) {
  const auto decoder = openAudioFile(path, *platform.systemCodec, platform.threadCount).decoder;
  WaveformBuilder waveform(decoder->getFormat());
  decodeBlocks(*decoder, job, std::bind_front(&WaveformBuilder::appendFrames, &waveform));
  const std::vector<float>& bucketPeaks = waveform.getBucketPeaks();
  return {.format = decoder->getFormat(),
          .frameCount = waveform.getFrameCount(),
          .peak = findPeakMagnitude(bucketPeaks.data(), bucketPeaks.size()),
          .bucketPeaks = bucketPeaks};
}

}  // namespace truetake
