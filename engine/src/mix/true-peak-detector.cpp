#include "mix/true-peak-detector.h"

#include <utility>

#include "dsp/hann-window.h"
#include "dsp/vector-math.h"

namespace truetake {
namespace {

// One half of each symmetric midpoint interpolator, nearest sample first. Both are minimax fits: the first
// is within 0.3 % up to 0.9 of the Nyquist frequency, the second within 0.4 % up to half of it.
constexpr std::array<float, 16> kFirstStageTaps = {
    0.635315f, -0.208319f, 0.120930f, -0.082172f, 0.059751f, -0.044887f, 0.034218f, -0.026183f,
    0.019958f, -0.015063f, 0.011193f, -0.008141f, 0.005756f, -0.003919f, 0.002534f, -0.002229f};
constexpr std::array<float, 3> kSecondStageTaps = {0.603223f, -0.127737f, 0.026108f};

// The measured frames are oversampled with this many more on each side, for the second stage's taps.
constexpr size_t kMarginFrameCount = 4;
static_assert(kMarginFrameCount + kFirstStageTaps.size() <= kCellFrameCount);

// The Hann window of this length passes the top tenth of the band.
constexpr size_t kNyquistTapCount = 16;
constexpr size_t kNyquistHopFrameCount = 8;
// How far a component at the Nyquist frequency can be from its samples at each quarter of a frame.
constexpr Float4 kNyquistErrorWeights = {0, 0.71f, 1, 0.71f};

// Writes each input sample and the midpoint after it. It reads kTapCount samples beyond both ends of `input`.
template <size_t kTapCount>
void doubleSampleRate(const float* input, size_t inputCount, const std::array<float, kTapCount>& taps,
                      float* output) {
  for (const float* end = input + inputCount; input < end; input += 4, output += 8) {
    Float4 midpoints = {};
    for (size_t tap = 0; tap < kTapCount; ++tap)
      midpoints += taps[tap] * (loadFloat4(input - tap) + loadFloat4(input + tap + 1));
    const Float4 samples = loadFloat4(input);
    storeFloat4(output, Float4{samples[0], midpoints[0], samples[1], midpoints[1]});
    storeFloat4(output + 4, Float4{samples[2], midpoints[2], samples[3], midpoints[3]});
  }
}

// A high-pass filter with a gain of 1 at the Nyquist frequency.
std::vector<float> createNyquistTaps() {
  std::vector<float> taps = createHannWindow(kNyquistTapCount);
  for (size_t tap = 0; tap < kNyquistTapCount; ++tap)
    taps[tap] *= (tap % 2 == 0 ? 2.0f : -2.0f) / kNyquistTapCount;
  return taps;
}

// No short filter can interpolate the top tenth of the band, and meters disagree about it. Its amplitude
// bounds that uncertainty. It is negligible in music and large in white noise or a clipped signal.
float measureNyquistAmplitude(const float* samples, size_t sampleCount) {
  static const std::vector<float> taps = createNyquistTaps();
  float amplitude = 0;
  for (size_t index = 0; index + kNyquistTapCount <= sampleCount; index += kNyquistHopFrameCount)
    amplitude =
        std::max(amplitude, std::abs(computeDotProduct(samples + index, taps.data(), kNyquistTapCount)));
  return amplitude;
}

// The parabola through a local maximum and its neighbours exceeds it by at most an eighth of the neighbours'
// difference. Without that term, 4× oversampling reads up to 0.6 dB low.
float findCellPeak(const float* oversampled, Float4 uncertainty) {
  Float4 peaks = {};
  for (const float* frame = oversampled; frame < oversampled + 4 * kCellFrameCount; frame += 4) {
    const Float4 overshoot = 0.125f * getLaneMagnitudes(loadFloat4(frame + 1) - loadFloat4(frame - 1));
    peaks = getLaneMaxima(peaks, getLaneMagnitudes(loadFloat4(frame)) + overshoot);
  }
  peaks += uncertainty;
  return std::max({peaks[0], peaks[1], peaks[2], peaks[3]});
}

}  // namespace

CellPeaks TruePeakDetector::measureCellPeaks(const MonoBlock& block) {
  CellPeaks peaks = appendBlock(block);
  // Meters also disagree about what precedes a file: silence or, as in FFmpeg, its mirror image.
  if (std::exchange(isFirstBlock_, false)) peaks[1] = std::max(peaks[1], measureMirroredStartPeak(block));
  return peaks;
}

float TruePeakDetector::measureMirroredStartPeak(const MonoBlock& block) {
  MonoBlock mirrored = {};
  std::copy(block.begin() + 1, block.end(), mirrored.rbegin());
  TruePeakDetector detector;
  detector.appendBlock(mirrored);
  return detector.appendBlock(block)[1];
}

CellPeaks TruePeakDetector::appendBlock(const MonoBlock& block) {
  std::copy(block.begin(), block.end(),
            std::shift_left(samples_.begin(), samples_.end(), kMixBlockFrameCount));

  std::array<float, 2 * (kMixBlockFrameCount + 2 * kMarginFrameCount)> doubled;
  doubleSampleRate(&samples_[kCellFrameCount - kMarginFrameCount], doubled.size() / 2, kFirstStageTaps,
                   doubled.data());
  // Half of the margin remains.
  std::array<float, 4 * (kMixBlockFrameCount + kMarginFrameCount)> quadrupled;
  doubleSampleRate(&doubled[kMarginFrameCount], quadrupled.size() / 2, kSecondStageTaps, quadrupled.data());

  const Float4 uncertainty = kNyquistErrorWeights * measureNyquistAmplitude(samples_.data(), samples_.size());
  CellPeaks peaks;
  for (size_t cell = 0; cell < kCellsPerBlock; ++cell)
    peaks[cell] = findCellPeak(&quadrupled[2 * kMarginFrameCount + 4 * kCellFrameCount * cell], uncertainty);
  return peaks;
}

}  // namespace truetake
