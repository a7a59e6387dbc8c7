// The demo song's beat: two bars of drums and bass in A minor.
#pragma once

#include <vector>

namespace truetake {

constexpr int kDemoBpm = 90;

// Returns stereo frames at kDemoSampleRate. A sound that passes the end continues at the start, so the
// beat loops without a seam.
std::vector<float> createDemoBeat();

}  // namespace truetake
