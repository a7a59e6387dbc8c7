// The unit in which every stage of the mix works, whatever block size the caller asks for.
#pragma once

#include <array>
#include <cstddef>

namespace truetake {

constexpr int kMixChannelCount = 2;
// About 11 ms: the length of the crossfade that applies a live change, and room for the limiter's look-ahead.
constexpr size_t kMixBlockFrameCount = 512;

using MonoBlock = std::array<float, kMixBlockFrameCount>;
// Left, then right.
using StereoBlock = std::array<MonoBlock, kMixChannelCount>;

}  // namespace truetake
