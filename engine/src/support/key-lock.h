// A scoped lock on one key, so that calls that need the same cache file compute it only once.
#pragma once

#include <condition_variable>
#include <mutex>
#include <set>
#include <string>

#include "support/job.h"

namespace truetake {

class KeyLock {
 public:
  struct Table {
    std::mutex mutex;
    std::condition_variable keyReleased;
    std::set<std::string> lockedKeys;
  };

  // Waits until no other thread holds `key`. Throws Cancelled if `job` is cancelled meanwhile.
  KeyLock(Table& table, std::string key, const Job& job);
  KeyLock(const KeyLock&) = delete;
  ~KeyLock();

 private:
  Table& table_;
  std::string key_;
};

}  // namespace truetake
