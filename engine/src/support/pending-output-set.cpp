#include "support/pending-output-set.h"

#include <vector>

namespace truetake {
namespace fs = std::filesystem;

PendingOutputSet::~PendingOutputSet() {
  outputs_.clear();
  // fs::remove fails on a directory that holds a committed file, or a file of another call.
  std::error_code ignoredError;
  for (const fs::path& directory : createdDirectories_) fs::remove(directory, ignoredError);
}

const std::string& PendingOutputSet::addFile(const std::string& finalPath) {
  for (fs::path parent = fs::path(finalPath).parent_path(); !fs::exists(parent);
       parent = parent.parent_path()) {
    createdDirectories_.insert(parent);
  }
  return outputs_.emplace_back(finalPath).pendingFile.getTemporaryPath();
}

void PendingOutputSet::commitFiles() const {
  std::vector<std::string> committedPaths;
  try {
    for (const Output& output : outputs_) {
      output.pendingFile.commitFile();
      committedPaths.push_back(output.finalPath);
    }
  } catch (...) {
    std::error_code ignoredError;
    for (const std::string& path : committedPaths) fs::remove(path, ignoredError);
    throw;
  }
}

}  // namespace truetake
