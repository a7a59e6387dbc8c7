// Portable 128-bit vectors (SSE2 or NEON) through the compiler's vector extensions.
#pragma once

#include <cstdint>
#include <cstring>

namespace truetake {

using Float4 = float __attribute__((vector_size(16)));
using Int4 = int32_t __attribute__((vector_size(16)));

inline Float4 loadFloat4(const float* source) {
  Float4 vector;
  std::memcpy(&vector, source, sizeof vector);
  return vector;
}

inline void storeFloat4(float* destination, Float4 vector) {
  std::memcpy(destination, &vector, sizeof vector);
}

inline float sumLanes(Float4 vector) {
  return (vector[0] + vector[2]) + (vector[1] + vector[3]);
}

inline Float4 getLaneMaxima(Float4 first, Float4 second) {
  return first > second ? first : second;
}

inline Float4 getLaneMagnitudes(Float4 vector) {
  return getLaneMaxima(vector, -vector);
}

}  // namespace truetake
