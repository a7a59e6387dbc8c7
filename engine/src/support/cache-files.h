// Naming and eviction of files in the cache directory.
#pragma once

#include <cstdint>
#include <string>

namespace truetake {

// Returns a hexadecimal key that changes when the path, size or modification time of the file does.
std::string createCacheKey(const std::string& sourcePath, const std::string& qualifier = "");

// Sets the modification time of a cache file to now. Returns false if the file does not exist.
bool touchCacheFile(const std::string& path);

// Removes the least recently touched files of `directory`, but never the newest one or a partial one,
// until it holds at most maxByteCount bytes. A removed file stays readable while it is open.
void evictCacheFiles(const std::string& directory, uintmax_t maxByteCount);

}  // namespace truetake
