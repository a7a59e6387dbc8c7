#include "support/job.h"

#include <cmath>

#include "support/engine-error.h"

namespace truetake {

Job::Job(ProgressListener listener) : state_(std::make_shared<State>()) {
  state_->listener = std::move(listener);
}

Job Job::createStage(double startFraction, double endFraction) const {
  Job stage = *this;
  stage.startFraction_ = std::lerp(startFraction_, endFraction_, startFraction);
  stage.endFraction_ = std::lerp(startFraction_, endFraction_, endFraction);
  return stage;
}

void Job::reportProgress(double fraction) const {
  throwIfCancelled();
  const int percent = static_cast<int>(100 * std::lerp(startFraction_, endFraction_, fraction));
  const std::lock_guard lock(state_->progressMutex);
  if (percent <= state_->reportedPercent) return;
  state_->reportedPercent = percent;
  if (state_->listener) state_->listener(percent / 100.0);
}

void Job::throwIfCancelled() const {
  if (state_->isCancelled) throw EngineError(ErrorCode::Cancelled, "the call was cancelled");
}

void Job::cancel() const {
  state_->isCancelled = true;
}

}  // namespace truetake
