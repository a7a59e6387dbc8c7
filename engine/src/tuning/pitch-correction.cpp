#include "tuning/pitch-correction.h"

#include "tuning/pitch-units.h"
#include "tuning/target-notes.h"
#include "tuning/vibrato.h"

namespace truetake {

std::vector<float> computeCorrections(const VoicedSegment& segment, const TuneSettings& settings,
                                      int sampleRate) {
  const std::vector<float>& frameCents = segment.frameCents;
  const std::vector<float> targetCents =
      selectTargetNotes(settings.keepVibrato ? removeVibrato(frameCents) : frameCents, settings.scaleNotes);
  const std::vector<float> vibratoCents =
      settings.keepVibrato ? extractVibrato(frameCents, targetCents) : std::vector<float>(frameCents.size());
  const double timeConstantSamples = settings.speedMs * sampleRate / 1000;

  std::vector<float> corrections;
  double smoothedCents = 0;
  for (const PitchMark& mark : segment.marks) {
    const double frameOffset = getFrameOffset(segment, mark.position + mark.period / 2, sampleRate);
    const double detectedCents =
        convertHzToCents(sampleRate / mark.period) - interpolateFrames(vibratoCents, frameOffset);
    const double errorCents = targetCents[static_cast<size_t>(std::lround(frameOffset))] - detectedCents;
    const double smoothingGain =
        timeConstantSamples > 0 ? 1 - std::exp(-mark.period / timeConstantSamples) : 1;
    smoothedCents += smoothingGain * (errorCents * settings.strength - smoothedCents);
    corrections.push_back(static_cast<float>(smoothedCents));
  }
  return corrections;
}

}  // namespace truetake
