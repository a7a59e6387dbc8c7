// Converts the sample rate of a decoder's output, on several threads.
#pragma once

#include <memory>

#include "codec/audio-stream.h"

namespace truetake {

// The output has the duration of `source`, rounded to the nearest frame, and no delay.
std::unique_ptr<AudioDecoder> createResamplingDecoder(std::unique_ptr<AudioDecoder> source, int outputRate,
                                                      int threadCount);

}  // namespace truetake
