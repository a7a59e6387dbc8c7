// Naming and eviction of files in the cache directory.
#pragma once

#include <cstdint>
#include <string>

namespace truetake {

// Returns a key from the file's name, inode, size and modification time. It survives a move of the file's
// directory, which every new song makes.
std::string createCacheKey(const std::string& sourcePath, const std::string& qualifier = "");

// Sets the modification time of a cache file to now. Returns false if the file does not exist.
bool touchCacheFile(const std::string& path);

// Removes the least recently touched files of `directory`, but never the newest one or a partial one,
// until it holds at most maxByteCount bytes. A removed file stays readable while it is open.
void evictCacheFiles(const std::string& directory, uintmax_t maxByteCount);

}  // namespace truetake
