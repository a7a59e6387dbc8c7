// First finds the outermost sounds that are long and loud enough to be the voice. Then extends each outwards
// over the consonants, breaths and decays that stand above the background on that side.
#include "analysis/sound-bounds.h"

#include <span>

#include "analysis/hop-powers.h"
#include "dsp/units.h"

namespace truetake {
namespace {

constexpr size_t kHopMs = 10;
// Removes rumble and a DC offset.
constexpr BiquadDesign kVoiceBand = {.frequencyHz = 100, .highGain = 1};
// An "f" or "s" can be quieter than the room's noise and still stand out here.
constexpr BiquadDesign kConsonantBand = {.frequencyHz = 2500, .highGain = 1};

// Longer than a pre-roll click or a tap on the screen, and shorter than a syllable.
constexpr size_t kMinSoundHopCount = 80 / kHopMs;
// Long enough to hold a drum hit of headphone bleed.
constexpr size_t kPauseHopCount = 700 / kHopMs;

// A sound at least this loud, and within kVoiceRangeDb of the loudest, is always the voice.
constexpr double kMinCertainVoiceDb = -50;
constexpr double kVoiceRangeDb = 25;
// A sound below this, and more than kVoiceRangeDb below the loudest, is headphone bleed.
constexpr double kMaxBleedDb = -48;
// Any other sound must exceed the quietest pause by this much.
constexpr double kVoiceMarginDb = 8;

constexpr double kBackgroundPercentile = 0.9;
constexpr double kBackgroundMarginDb = 3;
// A shorter stretch before the voice could be all consonant, so only silence is trimmed from it.
constexpr size_t kMinBackgroundHopCount = 300 / kHopMs;
constexpr double kSilenceThresholdDb = -80;
// A click this near to the voice is a plosive, such as a final "t" after its closure.
constexpr size_t kPlosiveHopCount = 150 / kHopMs;
// A breath can end this long before the phrase.
constexpr size_t kMaxGapHopCount = 300 / kHopMs;
// Limits how much bleed can be mistaken for a breath or a decay.
constexpr size_t kMaxExtensionHopCount = 1000 / kHopMs;

using Levels = std::vector<double>;
using LevelSpan = std::span<const double>;

Levels measureLevelsDb(const PcmReader& reader, int64_t hopFrameCount, const BiquadDesign& band,
                       const Job& job) {
  Levels levels = measureHopPowers(reader, {0, reader.getFrameCount()}, hopFrameCount, {band}, job);
  for (double& level : levels) level = convertGainToDb(std::sqrt(level));
  return levels;
}

double findMaxLevel(LevelSpan levels) {
  return *std::max_element(levels.begin(), levels.end());
}

// The level that is kept up for kMinSoundHopCount hops from startHop.
double getSustainedLevel(LevelSpan levels, size_t startHop) {
  const LevelSpan window = levels.subspan(startHop, kMinSoundHopCount);
  return *std::min_element(window.begin(), window.end());
}

// Returns nothing if no sustained sound reaches the threshold.
std::optional<double> findVoiceThresholdDb(LevelSpan levels) {
  double loudestDb = kSilenceDb;
  for (size_t hop = 0; hop + kMinSoundHopCount <= levels.size(); ++hop)
    loudestDb = std::max(loudestDb, getSustainedLevel(levels, hop));
  double pauseDb = loudestDb;
  const size_t pauseHopCount = std::min(kPauseHopCount, levels.size() / 4);
  for (size_t hop = 0; hop + pauseHopCount <= levels.size(); ++hop)
    pauseDb = std::min(pauseDb, findMaxLevel(levels.subspan(hop, pauseHopCount)));

  const double quietVoiceDb = loudestDb - kVoiceRangeDb;
  const double thresholdDb = std::clamp(pauseDb + kVoiceMarginDb, std::min(quietVoiceDb, kMaxBleedDb),
                                        std::max(quietVoiceDb, kMinCertainVoiceDb));
  return loudestDb > thresholdDb ? std::optional(thresholdDb) : std::nullopt;
}

// `levels` are those before the voice. The nearer ones may hold a breath, so they are left out.
double findBackgroundThresholdDb(LevelSpan levels) {
  if (levels.size() < kMinBackgroundHopCount) return kSilenceThresholdDb;
  const LevelSpan nearby = levels.last(std::min(levels.size(), 2 * kMaxExtensionHopCount));
  Levels background(nearby.begin(), nearby.begin() + std::ssize(nearby) / 2);
  std::sort(background.begin(), background.end());
  const auto index = static_cast<size_t>(kBackgroundPercentile * static_cast<double>(background.size()));
  return std::max(background[index] + kBackgroundMarginDb, kSilenceThresholdDb);
}

// Moves voiceHop back over any sound that touches it, and across short gaps to sounds longer than a click.
size_t extendStartHop(LevelSpan levels, size_t voiceHop) {
  const double thresholdDb = findBackgroundThresholdDb(levels.first(voiceHop));
  size_t startHop = voiceHop;
  for (size_t distance = 1; distance <= std::min(voiceHop, kMaxExtensionHopCount); ++distance) {
    const size_t hop = voiceHop - distance;
    if (startHop - hop > kMaxGapHopCount + kMinSoundHopCount) break;
    const double level =
        hop + 1 == startHop || distance <= kPlosiveHopCount ? levels[hop] : getSustainedLevel(levels, hop);
    if (level > thresholdDb) startHop = hop;
  }
  return startHop;
}

int64_t findStartHop(LevelSpan voiceLevels, LevelSpan consonantLevels, double voiceThresholdDb) {
  size_t voiceHop = 0;
  while (getSustainedLevel(voiceLevels, voiceHop) <= voiceThresholdDb) ++voiceHop;
  return static_cast<int64_t>(
      std::min(extendStartHop(voiceLevels, voiceHop), extendStartHop(consonantLevels, voiceHop)));
}

}  // namespace

std::optional<FrameRange> findSoundBounds(const PcmReader& reader, const Job& job) {
  const int64_t hopFrameCount = convertMsToFrames(kHopMs, reader.getFormat().sampleRate);
  Levels voiceLevels = measureLevelsDb(reader, hopFrameCount, kVoiceBand, job.createStage(0, 0.5));
  Levels consonantLevels = measureLevelsDb(reader, hopFrameCount, kConsonantBand, job.createStage(0.5, 1));
  if (voiceLevels.size() < kMinSoundHopCount) return std::nullopt;
  const std::optional<double> thresholdDb = findVoiceThresholdDb(voiceLevels);
  if (!thresholdDb) return std::nullopt;

  const int64_t startHop = findStartHop(voiceLevels, consonantLevels, *thresholdDb);
  // The end is the start of the reversed take.
  std::reverse(voiceLevels.begin(), voiceLevels.end());
  std::reverse(consonantLevels.begin(), consonantLevels.end());
  const int64_t endHop = std::ssize(voiceLevels) - findStartHop(voiceLevels, consonantLevels, *thresholdDb);
  const bool reachesEnd = endHop == std::ssize(voiceLevels);
  return FrameRange{startHop * hopFrameCount, reachesEnd ? reader.getFrameCount() : endHop * hopFrameCount};
}

}  // namespace truetake
