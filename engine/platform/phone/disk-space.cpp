#include "disk-space.h"

#include <filesystem>

#include "support/engine-error.h"

namespace truetake {

// More than an encoder writes at once, so a failed write leaves less than this.
constexpr uintmax_t kFullDiskByteCount = 1024 * 1024;

void throwIfDiskFull(const std::string& outputPath) {
  const uintmax_t freeByteCount =
      std::filesystem::space(std::filesystem::path(outputPath).parent_path()).available;
  if (freeByteCount < kFullDiskByteCount)
    throw EngineError(ErrorCode::NoSpace, "the volume of ", outputPath, " has ", freeByteCount,
                      " bytes free");
}

}  // namespace truetake
