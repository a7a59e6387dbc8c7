#include "tuning/tune-settings.h"

namespace truetake {
namespace {

constexpr double kMaxStrengthPercent = 100;
constexpr double kMaxSpeedMs = 400;

struct Scale {
  std::string name;
  // Semitones above the key.
  std::vector<size_t> intervals;
};

PitchClassSet parseScaleNotes(const Argument& settings) {
  const std::vector<Scale> scales = {
      {"major", {0, 2, 4, 5, 7, 9, 11}},
      {"minor", {0, 2, 3, 5, 7, 8, 10}},
      {"harmonicMinor", {0, 2, 3, 5, 7, 8, 11}},
      {"majorPentatonic", {0, 2, 4, 7, 9}},
      {"minorPentatonic", {0, 3, 5, 7, 10}},
      {"blues", {0, 3, 5, 6, 7, 10}},
      {"chromatic", {0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11}},
  };
  std::vector<std::string> names;
  for (const Scale& scale : scales) names.push_back(scale.name);

  const auto key = static_cast<size_t>(settings["key"].getInteger(0, 11));
  PitchClassSet notes;
  for (const size_t interval : scales[settings["scale"].getChoiceIndex(names)].intervals) {
    notes.set((key + interval) % notes.size());
  }
  return notes;
}

}  // namespace

TuneSettings parseTuneSettings(const Argument& settings) {
  return {
      .scaleNotes = parseScaleNotes(settings),
      .strength = settings["strength"].getNumber(0, kMaxStrengthPercent) / kMaxStrengthPercent,
      .speedMs = settings["speedMs"].getNumber(0, kMaxSpeedMs),
      .keepVibrato = settings["keepVibrato"].getBoolean(),
  };
}

}  // namespace truetake
