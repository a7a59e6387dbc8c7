// The demo beat's drum machine and bass. Each sound peaks near full scale.
#pragma once

#include "demo/demo-sound.h"

namespace truetake {

Sound createKick();
// A snare drum layered with a hand clap.
Sound createSnare();
// `duration` is in seconds: a short hi-hat is closed, a long one open.
Sound createHiHat(double duration);
Sound createBassNote(double frequencyHz, double duration);

}  // namespace truetake
