#include "tuning/pitch-marks.h"

#include <algorithm>
#include <utility>

#include "dsp/low-band-reader.h"
#include "tuning/cycle-meter.h"
#include "tuning/pitch-units.h"

namespace truetake {
namespace {

// The harmonics that time a cycle lie below 7 kHz. Above it is mostly breath noise.
constexpr double kMarkRateHz = 22050;
constexpr double kMarkCutoffHz = 7000;
// The tuned audio rejoins the raw audio out of phase at the last mark. Marking one frame beyond the
// segment moves that join to where the voice has faded.
constexpr double kReleaseFrameCount = 1;
// A take can start or stop in mid-note. Shifting a cycle this close to that cut would turn it into a click.
constexpr double kTakeEdgeFrameCount = 1;
// A segment can last the whole take, so it is read in pieces.
constexpr int64_t kSamplesPerRead = 16384;

// Returns the start and end of the marks, in samples at sampleRate.
std::pair<double, double> getMarkBounds(const PcmReader& take, const VoicedSegment& segment,
                                        size_t limitFrame, double sampleRate) {
  const auto getFrameStart = [](size_t frame) { return static_cast<double>(frame) - 0.5; };
  const double takeEnd =
      static_cast<double>(take.getFrameCount()) / getSamplesPerPitchFrame(take.getFormat().sampleRate);
  const double releaseEnd =
      getFrameStart(segment.firstFrame + segment.frameCents.size()) + kReleaseFrameCount;
  const double startFrame = std::max(getFrameStart(segment.firstFrame), kTakeEdgeFrameCount);
  const double endFrame = std::min({releaseEnd, getFrameStart(limitFrame), takeEnd - kTakeEdgeFrameCount});
  const double samplesPerFrame = getSamplesPerPitchFrame(sampleRate);
  return {startFrame * samplesPerFrame, endFrame * samplesPerFrame};
}

}  // namespace

std::vector<PitchMark> findPitchMarks(const PcmReader& take, const VoicedSegment& segment, size_t limitFrame,
                                      const Job& job) {
  const LowBandReader reader(take, kMarkRateHz, kMarkCutoffHz);
  const double sampleRate = reader.getSampleRate();
  const int factor = reader.getDecimationFactor();

  const auto getTrackedPeriod = [&](double position) {
    const double frameOffset = getFrameOffset(segment, position, sampleRate);
    return sampleRate / convertCentsToHz(interpolateFrames(segment.frameCents, frameOffset));
  };
  const auto [startPosition, endPosition] = getMarkBounds(take, segment, limitFrame, sampleRate);
  const auto margin = static_cast<int64_t>(kCycleContextPeriodCount * sampleRate / kMinPitchHz);

  std::vector<PitchMark> marks;
  CycleMeter meter;
  std::vector<float> samples;
  int64_t samplesStart = 0;
  for (double position = startPosition; position < endPosition;) {
    const int64_t index = std::llround(position);
    if (index + margin > samplesStart + std::ssize(samples)) {
      job.throwIfCancelled();
      const int64_t readCount =
          std::min<int64_t>(kSamplesPerRead, std::llround(endPosition) - index) + 2 * margin;
      samplesStart = index - margin;
      samples = reader.readSamples(samplesStart, static_cast<size_t>(readCount));
    }
    const float* center = samples.data() + (index - samplesStart);
    const double midpoint = position + getTrackedPeriod(position) / 2;
    const double period = meter.measurePeriod(center, getTrackedPeriod(midpoint));
    const CycleShape nextCycle = measureCycleShape(center + std::lround(period), period);
    marks.push_back({position * factor, static_cast<float>(period * factor), nextCycle.brightness});
    position += period + nextCycle.pulseOffset;
  }
  return marks;
}

}  // namespace truetake
