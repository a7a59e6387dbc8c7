// An output that is written under a temporary name, so that its final path never holds a partial file.
#pragma once

#include <string>

namespace truetake {

class PendingOutput {
 public:
  // Creates the parent directory of finalPath.
  explicit PendingOutput(const std::string& finalPath);
  PendingOutput(const PendingOutput&) = delete;
  // Removes the temporary file unless it was committed.
  ~PendingOutput();

  // Unique within the process, beside finalPath, and ending in ".partial".
  const std::string& getTemporaryPath() const { return temporaryPath_; }
  // Renames the temporary file to finalPath, replacing any file there.
  void commitFile() const;

 private:
  std::string finalPath_;
  std::string temporaryPath_;
};

}  // namespace truetake
