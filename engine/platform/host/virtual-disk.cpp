#include "virtual-disk.h"

#include <sys/stat.h>
#include <unistd.h>

#include <algorithm>
#include <cerrno>
#include <condition_variable>
#include <mutex>

#include "support/file.h"

namespace truetake {
namespace {

// Guards activeDisk and the members of every VirtualDisk.
std::mutex diskMutex;
std::condition_variable stallChanged;
VirtualDisk* activeDisk = nullptr;
thread_local bool isBypassed = false;

}  // namespace

VirtualDisk::Bypass::Bypass() {
  isBypassed = true;
}

VirtualDisk::Bypass::~Bypass() {
  isBypassed = false;
}

VirtualDisk::~VirtualDisk() {
  const std::lock_guard lock(diskMutex);
  if (activeDisk == this) activeDisk = nullptr;
  stallChanged.notify_all();
}

void VirtualDisk::setWritableByteCount(int64_t byteCount) {
  const std::lock_guard lock(diskMutex);
  writableByteCount_ = byteCount;
  activateDisk();
}

int64_t VirtualDisk::getWritableByteCount() const {
  const std::lock_guard lock(diskMutex);
  return writableByteCount_;
}

void VirtualDisk::stallWrites(std::chrono::milliseconds duration) {
  const std::lock_guard lock(diskMutex);
  stallEndTime_ = std::chrono::steady_clock::now() + duration;
  activateDisk();
  stallChanged.notify_all();
}

void VirtualDisk::activateDisk() {
  activeDisk = this;
  File::setWriteFunction(writeBytes);
}

ssize_t VirtualDisk::writeBytes(int descriptor, const void* bytes, size_t byteCount, off_t offset) {
  std::unique_lock lock(diskMutex);
  while (activeDisk && !isBypassed && std::chrono::steady_clock::now() < activeDisk->stallEndTime_) {
    // A copy, because the disk may be destroyed during the wait.
    const auto stallEndTime = activeDisk->stallEndTime_;
    stallChanged.wait_until(lock, stallEndTime);
  }
  if (!activeDisk || isBypassed || activeDisk->writableByteCount_ == kNoLimit) {
    lock.unlock();
    return pwrite(descriptor, bytes, byteCount, offset);
  }

  // The lock is held through the write, so that threads which share a file see its current size.
  const int64_t grantedCount = activeDisk->reserveBytes(descriptor, static_cast<int64_t>(byteCount), offset);
  if (grantedCount > 0) return pwrite(descriptor, bytes, static_cast<size_t>(grantedCount), offset);
  errno = ENOSPC;
  return -1;
}

int64_t VirtualDisk::reserveBytes(int descriptor, int64_t byteCount, int64_t offset) {
  struct stat status = {};
  fstat(descriptor, &status);
  const int64_t endOffset = std::min<int64_t>(offset + byteCount, status.st_size + writableByteCount_);
  if (endOffset <= offset) return 0;
  writableByteCount_ -= std::max<int64_t>(endOffset - status.st_size, 0);
  return endOffset - offset;
}

}  // namespace truetake
