#include "support/key-lock.h"

#include <chrono>

namespace truetake {
namespace {

// Short enough that Cancel feels immediate.
constexpr std::chrono::milliseconds kCancellationPollInterval(20);

}  // namespace

KeyLock::KeyLock(Table& table, std::string key, const Job& job) : table_(table), key_(std::move(key)) {
  std::unique_lock lock(table_.mutex);
  while (table_.lockedKeys.contains(key_)) {
    job.throwIfCancelled();
    table_.keyReleased.wait_for(lock, kCancellationPollInterval);
  }
  table_.lockedKeys.insert(key_);
}

KeyLock::~KeyLock() {
  const std::lock_guard lock(table_.mutex);
  table_.lockedKeys.erase(key_);
  table_.keyReleased.notify_all();
}

}  // namespace truetake
