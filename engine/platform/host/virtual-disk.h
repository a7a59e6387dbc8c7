// Makes the engine's writes fail or wait. All engines of a process share one write function, so it obeys
// the VirtualDisk that was given a fault last. Safe on any thread.
#pragma once

#include <sys/types.h>

#include <chrono>
#include <cstdint>

namespace truetake {

class VirtualDisk {
 public:
  static constexpr int64_t kNoLimit = -1;

  // While one exists, its thread writes to the real disk: the virtual device's own files are not the app's.
  struct Bypass {
    Bypass();
    ~Bypass();
  };

  ~VirtualDisk();

  // Only bytes that make a file longer count, so a header can be rewritten on a full disk.
  void setWritableByteCount(int64_t byteCount);
  int64_t getWritableByteCount() const;
  void stallWrites(std::chrono::milliseconds duration);

 private:
  static ssize_t writeBytes(int descriptor, const void* bytes, size_t byteCount, off_t offset);
  // These two need the mutex to be held.
  void activateDisk();
  // Returns how many bytes of the write fit.
  int64_t reserveBytes(int descriptor, int64_t byteCount, int64_t offset);

  int64_t writableByteCount_ = kNoLimit;
  std::chrono::steady_clock::time_point stallEndTime_;
};

}  // namespace truetake
