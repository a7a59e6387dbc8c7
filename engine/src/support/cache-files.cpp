#include "support/cache-files.h"

#include <sys/stat.h>

#include <algorithm>
#include <filesystem>
#include <vector>

#include "support/engine-error.h"

namespace truetake {
namespace fs = std::filesystem;

std::string createCacheKey(const std::string& sourcePath, const std::string& qualifier) {
  struct stat status;
  if (stat(sourcePath.c_str(), &status) != 0) throw createSystemError(errno, "stat " + sourcePath);
  const auto modificationTime =
      static_cast<uint64_t>(fs::last_write_time(sourcePath).time_since_epoch().count());
  const size_t nameHash =
      std::hash<std::string>()(qualifier + '/' + fs::path(sourcePath).filename().string());
  return joinText(std::hex, nameHash, '-', status.st_ino, '-', status.st_size, '-', modificationTime);
}

bool touchCacheFile(const std::string& path) {
  std::error_code error;
  fs::last_write_time(path, fs::file_time_type::clock::now(), error);
  return !error;
}

void evictCacheFiles(const std::string& directory, uintmax_t maxByteCount) {
  struct CacheFile {
    fs::path path;
    fs::file_time_type touchTime;
    uintmax_t byteCount;
  };

  // The operating system or another call may remove files meanwhile, so errors only skip a file.
  std::error_code error;
  std::vector<CacheFile> files;
  for (const fs::directory_entry& entry : fs::directory_iterator(directory, error)) {
    const CacheFile file = {entry.path(), entry.last_write_time(error), entry.file_size(error)};
    if (!error && file.path.extension() != ".partial") files.push_back(file);
  }
  std::sort(files.begin(), files.end(), [](const CacheFile& first, const CacheFile& second) {
    return first.touchTime > second.touchTime;
  });

  uintmax_t totalByteCount = 0;
  for (size_t index = 0; index < files.size(); ++index) {
    totalByteCount += files[index].byteCount;
    if (index > 0 && totalByteCount > maxByteCount) fs::remove(files[index].path, error);
  }
}

}  // namespace truetake
