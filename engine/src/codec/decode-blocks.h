// Reads a decoder to its end, with progress and cancellation.
#pragma once

#include <functional>

#include "codec/audio-stream.h"
#include "support/job.h"

namespace truetake {

using BlockConsumer = std::function<void(const float* frames, size_t frameCount)>;

// Passes each block to consumeBlock, in order and on the calling thread.
// Throws DecodeFailed if there are no frames.
void decodeBlocks(AudioDecoder& decoder, const Job& job, const BlockConsumer& consumeBlock);

}  // namespace truetake
