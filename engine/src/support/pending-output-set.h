// Outputs that appear together or not at all. Without a commit, the directories created for them go too.
#pragma once

#include <filesystem>
#include <functional>
#include <list>
#include <set>
#include <string>

#include "support/pending-output.h"

namespace truetake {

class PendingOutputSet {
 public:
  ~PendingOutputSet();

  // Returns the temporary path to write.
  const std::string& addFile(const std::string& finalPath);
  // If a file cannot be renamed, removes those renamed before it and throws.
  void commitFiles() const;

 private:
  struct Output {
    explicit Output(const std::string& path) : finalPath(path), pendingFile(path) {}

    std::string finalPath;
    PendingOutput pendingFile;
  };

  std::list<Output> outputs_;
  // In descending order, so that a directory precedes its parent.
  std::set<std::filesystem::path, std::greater<>> createdDirectories_;
};

}  // namespace truetake
