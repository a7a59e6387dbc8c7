// Progress and cancellation of one engine call. Every method is safe on any thread but the audio thread.
#pragma once

#include <atomic>
#include <functional>
#include <memory>
#include <mutex>

namespace truetake {

class Job {
 public:
  using ProgressListener = std::function<void(double fraction)>;

  // A job without a listener discards its progress.
  explicit Job(ProgressListener listener = nullptr);

  // Returns a view of this job whose progress from 0 to 1 covers startFraction to endFraction.
  Job createStage(double startFraction, double endFraction) const;

  // Notifies the listener once for each percent gained. Throws Cancelled after cancel().
  void reportProgress(double fraction) const;
  void throwIfCancelled() const;
  void cancel() const;

 private:
  struct State {
    ProgressListener listener;
    std::atomic<bool> isCancelled = false;
    std::mutex progressMutex;
    int reportedPercent = 0;
  };

  std::shared_ptr<State> state_;
  double startFraction_ = 0;
  double endFraction_ = 1;
};

}  // namespace truetake
