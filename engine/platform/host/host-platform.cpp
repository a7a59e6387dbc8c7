#include "host-platform.h"

#include "ffmpeg-codec.h"
#include "host-device.h"

namespace truetake {
namespace {

// A development machine never suspends the engine, so this lock only counts, for tests to read.
class HostWakeLock final : public WakeLock {
 public:
  void acquireLock() override { ++holdCount_; }
  void releaseLock() override { --holdCount_; }
  bool isHeld() const { return holdCount_ > 0; }

 private:
  std::atomic<int> holdCount_ = 0;
};

void addWakeLock(Platform& platform) {
  auto wakeLock = std::make_unique<HostWakeLock>();
  platform.commands["isWakeLockHeld"] = {
      CommandQueue::Transport,
      [&lock = *wakeLock](const Argument&, const Job&) { return Value(lock.isHeld()); }};
  platform.wakeLock = std::move(wakeLock);
}

}  // namespace

Platform createHostPlatform(const Argument& options) {
  Platform platform;
  platform.cacheDirectory = options["cacheDirectory"].getAbsolutePath();
  if (options["threadCount"].isPresent()) platform.threadCount = options["threadCount"].getInteger(1, 16);
  platform.systemCodec = createFfmpegCodec();
  addWakeLock(platform);
  const bool useSoundCard = options["useSoundCard"].isPresent() && options["useSoundCard"].getBoolean();
  addHostDevice(platform, useSoundCard);
  return platform;
}

}  // namespace truetake
