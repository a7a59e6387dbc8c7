#include "tuning/pitch-correction.h"

#include <algorithm>

#include "tuning/target-notes.h"
#include "tuning/vibrato-band.h"
#include "tuning/vibrato-center.h"

namespace truetake {
namespace {

// Between two frames with different targets, the note changes where the melody passes their midpoint.
double getTargetCents(const std::vector<float>& targetCents, const std::vector<float>& melodyCents,
                      double frameOffset) {
  const double cents = interpolateFrames(melodyCents, frameOffset);
  const float previous = targetCents[static_cast<size_t>(frameOffset)];
  const float next = targetCents[static_cast<size_t>(std::ceil(frameOffset))];
  return std::abs(previous - cents) < std::abs(next - cents) ? previous : next;
}

}  // namespace

std::vector<float> computeCorrections(const VoicedSegment& segment, const TuneSettings& settings,
                                      int sampleRate) {
  const std::vector<float>& frameCents = segment.frameCents;
  const std::vector<float> melodyCents = settings.keepVibrato ? removeVibrato(frameCents) : frameCents;
  const std::vector<float> targetCents = selectTargetNotes(melodyCents, settings.scaleNotes);
  const std::vector<float> vibratoCents =
      settings.keepVibrato ? extractVibrato(frameCents, targetCents) : std::vector<float>(frameCents.size());
  const double timeConstantSamples = settings.speedMs * sampleRate / 1000;

  std::vector<float> corrections;
  double smoothedCents = 0;
  double smoothedPosition = static_cast<double>(segment.firstFrame) * getSamplesPerPitchFrame(sampleRate);
  for (const PitchMark& mark : segment.marks) {
    const double frameOffset = getFrameOffset(segment, mark.getMidpoint(), sampleRate);
    const double errorCents = getTargetCents(targetCents, melodyCents, frameOffset) +
                              interpolateFrames(vibratoCents, frameOffset) - mark.getCents(sampleRate);
    const double elapsedSamples = std::max(mark.getMidpoint() - smoothedPosition, 0.0);
    const double smoothingGain =
        timeConstantSamples > 0 ? 1 - std::exp(-elapsedSamples / timeConstantSamples) : 1;
    smoothedCents += smoothingGain * (errorCents * settings.strength - smoothedCents);
    smoothedPosition += elapsedSamples;
    corrections.push_back(static_cast<float>(smoothedCents));
  }
  return corrections;
}

}  // namespace truetake
