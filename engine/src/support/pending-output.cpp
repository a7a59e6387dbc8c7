#include "support/pending-output.h"

#include <atomic>
#include <filesystem>

#include "support/engine-error.h"

namespace truetake {
namespace {

std::atomic<int> nextOutputNumber = 0;

}  // namespace

PendingOutput::PendingOutput(const std::string& finalPath)
    : finalPath_(finalPath), temporaryPath_(joinText(finalPath, '.', nextOutputNumber++, ".partial")) {
  std::filesystem::create_directories(std::filesystem::path(finalPath).parent_path());
}

PendingOutput::~PendingOutput() {
  std::error_code ignoredError;
  std::filesystem::remove(temporaryPath_, ignoredError);
}

void PendingOutput::commitFile() const {
  std::filesystem::rename(temporaryPath_, finalPath_);
}

}  // namespace truetake
