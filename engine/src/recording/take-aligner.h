// Keeps a take on the beat. It finds the captured frame at which the take starts, and from then on moves
// the output, never the voice, when the two streams slip against each other.
#pragma once

#include <optional>
#include <vector>

#include "device/output-stream.h"

namespace truetake {

class TakeAligner {
 public:
  TakeAligner(const StreamClock& inputClock, int inputSampleRate, OutputStream& output, double startDelayMs);

  // Before this is true, alignFrames has to work from few timestamps or none.
  bool isSettled() const { return inputClock_.isSettled() && output_.getClock().isSettled(); }
  // `frames` are the next captured ones. Removes those that precede the take, or prepends silence if
  // capture started after it.
  void alignFrames(std::vector<float>& frames);

 private:
  // How long after the first captured frame the first output frame was heard, by the latest timestamps.
  std::optional<double> measureOutputDelayMs() const;
  void correctSlip();

  const StreamClock& inputClock_;
  int inputSampleRate_;
  OutputStream& output_;
  double startDelayMs_;
  std::optional<double> initialOutputDelayMs_;
  int64_t remainingSkipCount_ = 0;
  double correctedSlipMs_ = 0;
};

}  // namespace truetake
