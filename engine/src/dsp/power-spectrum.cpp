#include "dsp/power-spectrum.h"

#include <audioapi/libs/pffft/pffft.h>

#include "dsp/hann-window.h"

namespace truetake {

PowerSpectrum::PowerSpectrum(size_t sampleCount)
    : setup_(pffft_new_setup(static_cast<int>(sampleCount), PFFFT_REAL), pffft_destroy_setup),
      window_(createHannWindow(sampleCount)),
      transform_(sampleCount / 4),
      powers_(sampleCount / 2) {
  for (float& weight : window_) weight *= 4 / static_cast<float>(sampleCount);
}

const std::vector<float>& PowerSpectrum::computePowers(const float* samples) {
  auto* values = reinterpret_cast<float*>(transform_.data());
  for (size_t index = 0; index < window_.size(); ++index) values[index] = window_[index] * samples[index];
  pffft_transform_ordered(setup_.get(), values, values, nullptr, PFFFT_FORWARD);
  for (size_t bin = 0; bin < powers_.size(); ++bin)
    powers_[bin] = values[2 * bin] * values[2 * bin] + values[2 * bin + 1] * values[2 * bin + 1];
  return powers_;
}

}  // namespace truetake
