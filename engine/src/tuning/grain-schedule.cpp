#include "tuning/grain-schedule.h"

#include "tuning/pitch-units.h"

namespace truetake {

void appendGrains(const std::vector<PitchMark>& marks, const std::vector<float>& correctionCents,
                  std::vector<Grain>& grains) {
  const size_t lastIndex = marks.size() - 1;
  double delay = 0;
  for (size_t index = 0; index < lastIndex;) {
    grains.push_back({marks[index].position + delay, static_cast<float>(delay), marks[index].brightness});
    delay += marks[index].period / convertCentsToRatio(correctionCents[index]);
    // The nearest cycle follows: usually the next one, but sometimes the same one or the one after.
    while (index < lastIndex && delay > marks[index].period / 2) delay -= marks[index++].period;
  }
  grains.push_back({marks[lastIndex].position, 0, marks[lastIndex].brightness});
}

}  // namespace truetake
