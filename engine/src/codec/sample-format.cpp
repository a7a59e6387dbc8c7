#include "codec/sample-format.h"

#include <algorithm>
#include <cmath>
#include <cstring>
#include <limits>

namespace truetake {
namespace {

constexpr float kInt16Scale = 32768;
constexpr float kInt24Scale = 8388608;

// Written without branches or library calls so that the compiler vectorises the loops around it.
int32_t quantizeSample(float sample, float scale) {
  const float scaled = sample * scale;
  return static_cast<int32_t>(std::min(std::max(-scale, scaled + std::copysign(0.5f, scaled)), scale - 1));
}

}  // namespace

size_t getBytesPerSample(SampleFormat format) {
  if (format == SampleFormat::Int16) return 2;
  return format == SampleFormat::Int24 ? 3 : 4;
}

void decodeSamples(SampleFormat format, const uint8_t* bytes, float* samples, size_t sampleCount) {
  switch (format) {
    case SampleFormat::Int16:
      for (size_t index = 0; index < sampleCount; ++index) {
        int16_t value;
        std::memcpy(&value, bytes + 2 * index, 2);
        samples[index] = value / kInt16Scale;
      }
      break;
    case SampleFormat::Int24:
      for (size_t index = 0; index < sampleCount; ++index) {
        const uint8_t* source = bytes + 3 * index;
        const int32_t value = source[0] + 256 * source[1] + 65536 * static_cast<int8_t>(source[2]);
        samples[index] = static_cast<float>(value) / kInt24Scale;
      }
      break;
    case SampleFormat::Float32:
      for (size_t index = 0; index < sampleCount; ++index) {
        float value;
        std::memcpy(&value, bytes + 4 * index, 4);
        samples[index] = std::abs(value) <= std::numeric_limits<float>::max() ? value : 0;
      }
      break;
  }
}

void encodeSamples(SampleFormat format, const float* samples, uint8_t* bytes, size_t sampleCount) {
  switch (format) {
    case SampleFormat::Int16:
      for (size_t index = 0; index < sampleCount; ++index) {
        const auto value = static_cast<int16_t>(quantizeSample(samples[index], kInt16Scale));
        std::memcpy(bytes + 2 * index, &value, 2);
      }
      break;
    case SampleFormat::Int24:
      for (size_t index = 0; index < sampleCount; ++index) {
        const int32_t value = quantizeSample(samples[index], kInt24Scale);
        std::memcpy(bytes + 3 * index, &value, 3);
      }
      break;
    case SampleFormat::Float32:
      std::memcpy(bytes, samples, 4 * sampleCount);
      break;
  }
}

}  // namespace truetake
