// Reads an archive that may come from anywhere. An entry's name is only a key, and never becomes a path.
#pragma once

#include <map>
#include <vector>

#include "archive/archive-format.h"
#include "archive/zip-file.h"
#include "support/job.h"

namespace truetake {

struct ArchiveEntry {
  std::string name;
  uint64_t byteCount;
  uint32_t zipIndex;
};

// Every method throws InvalidArchive for a damaged archive, and ArchiveLimit for one past a limit.
class ArchiveReader {
 public:
  explicit ArchiveReader(const std::string& path);

  // In the order of the archive, the manifest included.
  const std::vector<ArchiveEntry>& getEntries() const { return entries_; }
  std::string readManifest();
  // Writes all of the files or none.
  void extractFiles(const std::vector<ArchiveFile>& files, const Job& job);

 private:
  const ArchiveEntry& findEntry(const std::string& name) const;

  ZipFile zipFile_;
  std::vector<ArchiveEntry> entries_;
  std::map<std::string, size_t> entryIndexesByName_;
};

}  // namespace truetake
