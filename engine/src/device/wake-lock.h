// Keeps the screen on, and lets the process finish its work if the app is sent to the background.
#pragma once

namespace truetake {

// Safe on any thread but the audio thread. Calls nest: the lock is held until each acquire is released.
class WakeLock {
 public:
  virtual ~WakeLock() = default;
  virtual void acquireLock() = 0;
  virtual void releaseLock() = 0;
};

class WakeLockGuard {
 public:
  explicit WakeLockGuard(WakeLock& wakeLock) : wakeLock_(wakeLock) { wakeLock_.acquireLock(); }
  WakeLockGuard(const WakeLockGuard&) = delete;
  ~WakeLockGuard() { wakeLock_.releaseLock(); }

 private:
  WakeLock& wakeLock_;
};

}  // namespace truetake
