// Conversion between float samples and the little-endian encodings of a WAV file.
#pragma once

#include <cstddef>
#include <cstdint>

namespace truetake {

enum class SampleFormat { Int16, Int24, Float32 };

size_t getBytesPerSample(SampleFormat format);

// Integers are scaled by a power of two in both directions, so a round trip is exact.
// A float sample that is not finite is read as 0.
void decodeSamples(SampleFormat format, const uint8_t* bytes, float* samples, size_t sampleCount);
// Integer formats round to nearest and clip at full scale.
void encodeSamples(SampleFormat format, const float* samples, uint8_t* bytes, size_t sampleCount);

}  // namespace truetake
