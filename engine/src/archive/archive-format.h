// What every archive has in common: a zip of uncompressed entries, one of which is the manifest.
#pragma once

#include <cstdint>
#include <string>

#include "support/engine-error.h"

namespace truetake {

constexpr char kManifestName[] = "manifest.json";

// These bound the memory that reading an archive takes. The entry count includes the manifest.
constexpr uint64_t kMaxEntryCount = 20000;
constexpr uint64_t kMaxManifestByteCount = 16 * 1024 * 1024;
constexpr uint64_t kMaxEntryNameByteCount = 255;

// An entry's name inside the archive, and the path of its content outside.
struct ArchiveFile {
  std::string name;
  std::string path;
};

inline void checkArchiveLimit(const char* quantityName, uint64_t value, uint64_t maxValue) {
  if (value <= maxValue) return;
  throw EngineError(ErrorCode::ArchiveLimit, quantityName, " is ", value, "; expected at most ", maxValue);
}

}  // namespace truetake
