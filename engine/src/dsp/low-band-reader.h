// Random access to a low-passed, decimated copy of a take. Threads can share one reader.
#pragma once

#include <vector>

#include "codec/pcm-reader.h"

namespace truetake {

class LowBandReader {
 public:
  // Decimates by the integer factor that comes nearest to approximateRateHz. `source` must outlive this.
  LowBandReader(const PcmReader& source, double approximateRateHz, double cutoffHz);

  // Sample i of this reader is centred on sample i × factor of the source.
  int getDecimationFactor() const { return factor_; }
  double getSampleRate() const { return static_cast<double>(source_.getFormat().sampleRate) / factor_; }

  // The source counts as silent outside its length.
  std::vector<float> readSamples(int64_t startIndex, size_t sampleCount) const;

 private:
  const PcmReader& source_;
  int factor_;
  size_t tapCount_;
  // Element p holds the taps p, p + factor, p + 2 × factor and so on: a polyphase filter.
  std::vector<std::vector<float>> phaseTaps_;
};

}  // namespace truetake
