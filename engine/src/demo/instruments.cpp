// The numbers in this file are sound design: frequencies in Hz, times in seconds, and linear gains.
#include "demo/instruments.h"

#include <random>

#include "dsp/biquad.h"

namespace truetake {
namespace {

double computeDecay(double time, double timeConstant) {
  return time < 0 ? 0 : std::exp(-time / timeConstant);
}

// A sine whose frequency falls exponentially from startHz to endHz, as that of a struck drumhead does.
double computeSweep(double time, double startHz, double endHz, double timeConstant) {
  return computeSine(endHz * time +
                     (startHz - endHz) * timeConstant * (1 - computeDecay(time, timeConstant)));
}

// Repeatable white noise through a band-pass filter.
class BandNoise {
 public:
  BandNoise(double centerHz, double quality)
      : generator_(static_cast<unsigned>(centerHz)),
        filter_({.frequencyHz = centerHz, .quality = quality, .bandGain = 1}, kDemoSampleRate) {}

  double getNextSample() {
    auto sample = static_cast<float>(2.0 * generator_() / std::minstd_rand::max() - 1);
    filter_.filterSamples(&sample, 1);
    return sample;
  }

 private:
  std::minstd_rand generator_;
  Biquad filter_;
};

}  // namespace

Sound createKick() {
  BandNoise beaterNoise(3000, 0.8);
  return createSound({.duration = 0.3, .fadeInDuration = 0.0005, .fadeOutDuration = 0.1}, [&](double time) {
    const double body = computeSweep(time, 210, 55, 0.018) * computeDecay(time, 0.07);
    const double beater = beaterNoise.getNextSample() * computeDecay(time, 0.005);
    return std::tanh(2 * body + 0.9 * beater);
  });
}

Sound createSnare() {
  BandNoise wireNoise(4500, 0.6);
  BandNoise clapNoise(1300, 1.5);
  return createSound({.duration = 0.4, .fadeInDuration = 0.0005, .fadeOutDuration = 0.15}, [&](double time) {
    const double shell =
        (computeSweep(time, 290, 220, 0.01) + 0.5 * computeSine(330 * time)) * computeDecay(time, 0.04);
    const double wires = wireNoise.getNextSample() * computeDecay(time, 0.07);
    // Three hands, 11 ms apart; the last one rings on as the room.
    const double clapLevel =
        computeDecay(time, 0.004) + computeDecay(time - 0.011, 0.004) + computeDecay(time - 0.022, 0.08);
    return std::tanh(1.1 * shell + 1.4 * wires + 2.4 * clapLevel * clapNoise.getNextSample());
  });
}

Sound createHiHat(double duration) {
  BandNoise ringNoise(7500, 9);
  BandNoise airNoise(11500, 2.5);
  return createSound({.duration = duration, .fadeInDuration = 0.0005, .fadeOutDuration = duration / 4},
                     [&](double time) {
                       return 1.4 * (ringNoise.getNextSample() + airNoise.getNextSample()) *
                              computeDecay(time, duration / 3);
                     });
}

Sound createBassNote(double frequencyHz, double duration) {
  // The slow start leaves the attack to the kick.
  return createSound(
      {.duration = duration, .fadeInDuration = 0.06, .fadeOutDuration = 0.04}, [&](double time) {
        const double tone = computeSine(frequencyHz * time) + 0.45 * computeSine(2 * frequencyHz * time);
        // Saturation adds the harmonics by which a phone's speaker conveys the note.
        return std::tanh(2.5 * tone * computeDecay(time, 0.6));
      });
}

}  // namespace truetake
