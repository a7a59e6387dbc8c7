#include "tuning/pitch-marks.h"

#include "dsp/low-band-reader.h"
#include "dsp/vector-math.h"
#include "tuning/parabolic-peak.h"
#include "tuning/pitch-units.h"

namespace truetake {
namespace {

constexpr double kMarkRateHz = 22050;
constexpr double kMarkCutoffHz = 4000;
constexpr double kPeriodTolerance = 0.05;
constexpr double kWindowRadiusPeriods = 1;
constexpr double kSteeringGain = 0.3;
constexpr double kLeadFrames = 0.5;
constexpr double kTrailFrames = 1;
constexpr float kMinSimilarity = 0.5f;
constexpr float kEmphasis = 0.9f;
constexpr int64_t kBufferSampleCount = 16384;

double measurePeriod(const float* center, double expectedPeriod) {
  const auto radius = static_cast<int>(kWindowRadiusPeriods * expectedPeriod);
  const auto length = static_cast<size_t>(2 * radius + 1);
  const auto minLag = static_cast<size_t>(expectedPeriod * (1 - kPeriodTolerance)) - 1;
  const auto maxLag = static_cast<size_t>(expectedPeriod * (1 + kPeriodTolerance)) + 2;
  const float* samples = center - radius;

  std::vector<float> window(length), windowed(length), squares(length + maxLag);
  for (int index = 0; index <= 2 * radius; ++index) {
    const float distance = 1 - std::abs(static_cast<float>(index - radius)) / static_cast<float>(radius + 1);
    window[index] = distance * distance * (3 - 2 * distance);
    windowed[index] = window[index] * samples[index];
  }
  for (size_t index = 0; index < squares.size(); ++index) squares[index] = samples[index] * samples[index];

  const float energy = computeDotProduct(window.data(), squares.data(), length);
  std::vector<float> similarities;
  for (size_t lag = minLag; lag <= maxLag; ++lag) {
    similarities.push_back(
        computeDotProduct(windowed.data(), samples + lag, length) /
        std::sqrt(energy * computeDotProduct(window.data(), &squares[lag], length) + 1e-30f));
  }
  const auto best = std::max_element(similarities.begin() + 1, similarities.end() - 1);
  if (*best < kMinSimilarity) return expectedPeriod;
  return static_cast<double>(minLag) + static_cast<double>(best - similarities.begin()) +
         fitParabolicPeak(best[-1], best[0], best[1]).offset;
}

double measureEnergyOffset(const float* center, double period) {
  const auto radius = static_cast<int>(period / 2);
  float moment = 0;
  float total = 1e-30f;
  for (int index = -radius; index <= radius; ++index) {
    const float phase = static_cast<float>(index) / static_cast<float>(period / 2);
    const float sample = center[index] - kEmphasis * center[index - 1];
    moment += sample * sample * phase * (1 - std::abs(phase));
    total += sample * sample;
  }
  return moment / total * period / 2;
}

}  // namespace

std::vector<PitchMark> findPitchMarks(const PcmReader& take, const VoicedSegment& segment, const Job& job) {
  const LowBandReader reader(take, kMarkRateHz, kMarkCutoffHz);
  const double sampleRate = reader.getSampleRate();
  const int factor = reader.getDecimationFactor();
  const double samplesPerFrame = getSamplesPerPitchFrame(sampleRate);
  const auto firstFrame = static_cast<double>(segment.firstFrame);
  const double lastFrame = firstFrame + static_cast<double>(segment.frameCents.size() - 1);
  const double endPosition = std::min((lastFrame + kTrailFrames) * samplesPerFrame,
                                      static_cast<double>(take.getFrameCount()) / factor);
  const auto margin = static_cast<int64_t>(4 * sampleRate / kMinPitchHz);

  std::vector<PitchMark> marks;
  std::vector<float> buffer;
  int64_t bufferStart = 0;
  for (double position = std::max(0.0, (firstFrame - kLeadFrames) * samplesPerFrame);
       position < endPosition;) {
    const int64_t index = std::llround(position);
    if (index + margin > bufferStart + std::ssize(buffer)) {
      job.throwIfCancelled();
      bufferStart = index - margin;
      const int64_t count = std::min<int64_t>(kBufferSampleCount, std::llround(endPosition) - index);
      buffer = reader.readSamples(bufferStart, static_cast<size_t>(count + 2 * margin));
    }
    const float* center = buffer.data() + (index - bufferStart);
    const double cents = interpolateFrames(
        segment.frameCents,
        getFrameOffset(segment, position + (marks.empty() ? 0 : marks.back().period / factor / 2),
                       sampleRate));
    const double period = measurePeriod(center, sampleRate / convertCentsToHz(cents));
    marks.push_back({position * factor, period * factor});
    position += period + kSteeringGain * measureEnergyOffset(center + std::lround(period), period);
  }
  return marks;
}

}  // namespace truetake
