#include "host-platform.h"

#include "ffmpeg-codec.h"
#include "host-device.h"

namespace truetake {
namespace {

// A development machine neither locks its screen on the engine nor suspends it.
class HostWakeLock final : public WakeLock {
 public:
  void acquireLock() override {}
  void releaseLock() override {}
};

}  // namespace

Platform createHostPlatform(const Argument& options) {
  Platform platform;
  platform.cacheDirectory = options["cacheDirectory"].getAbsolutePath();
  if (options["threadCount"].isPresent()) platform.threadCount = options["threadCount"].getInteger(1, 16);
  platform.systemCodec = createFfmpegCodec();
  platform.wakeLock = std::make_unique<HostWakeLock>();
  const bool useSoundCard = options["useSoundCard"].isPresent() && options["useSoundCard"].getBoolean();
  addHostDevice(platform, useSoundCard);
  return platform;
}

}  // namespace truetake
