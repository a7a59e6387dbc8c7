#include "archive/archive-reader.h"

#include "support/pending-output-set.h"

namespace truetake {

ArchiveReader::ArchiveReader(const std::string& path) : zipFile_(path) {
  for (uint32_t zipIndex = 0; zipIndex < zipFile_.getEntryCount(); ++zipIndex) {
    const mz_zip_archive_file_stat status = zipFile_.getEntryStatus(zipIndex);
    if (status.m_is_directory) continue;
    const std::string name = status.m_filename;
    // This also keeps all data away from miniz's inflater, which can loop on damaged input.
    if (status.m_method != 0 || status.m_comp_size != status.m_uncomp_size || !status.m_is_supported) {
      throw EngineError(ErrorCode::InvalidArchive, "entry \"", name, "\" is compressed or encrypted");
    }
    // miniz skips the checksum of an empty entry, so a zeroed size would pass as an empty file.
    if (status.m_uncomp_size == 0 && status.m_crc32 != 0) {
      throw EngineError(ErrorCode::InvalidArchive, "entry \"", name, "\" has a checksum and no content");
    }
    if (!entryIndexesByName_.emplace(name, entries_.size()).second) {
      throw EngineError(ErrorCode::InvalidArchive, "entry \"", name, "\" occurs twice");
    }
    entries_.push_back({name, status.m_uncomp_size, zipIndex});
  }
}

std::string ArchiveReader::readManifest() {
  const ArchiveEntry& entry = findEntry(kManifestName);
  checkArchiveLimit("the manifest's byte count", entry.byteCount, kMaxManifestByteCount);
  std::string manifestJson;
  zipFile_.extractEntry(entry.zipIndex, [&](int64_t, const void* bytes, size_t byteCount) {
    manifestJson.append(static_cast<const char*>(bytes), byteCount);
  });
  return manifestJson;
}

void ArchiveReader::extractFiles(const std::vector<ArchiveFile>& files, const Job& job) {
  double totalByteCount = 0;
  for (const ArchiveFile& file : files) totalByteCount += static_cast<double>(findEntry(file.name).byteCount);

  PendingOutputSet outputs;
  double extractedByteCount = 0;
  for (const ArchiveFile& file : files) {
    const File output(outputs.addFile(file.path), File::Mode::Create);
    const auto writeContent = [&](int64_t offset, const void* bytes, size_t byteCount) {
      output.writeBytes(offset, bytes, byteCount);
      extractedByteCount += static_cast<double>(byteCount);
      job.reportProgress(extractedByteCount / totalByteCount);
    };
    zipFile_.extractEntry(findEntry(file.name).zipIndex, writeContent);
  }
  outputs.commitFiles();
}

const ArchiveEntry& ArchiveReader::findEntry(const std::string& name) const {
  const auto match = entryIndexesByName_.find(name);
  if (match == entryIndexesByName_.end()) {
    throw EngineError(ErrorCode::InvalidArchive, "the archive has no entry \"", name, "\"");
  }
  return entries_[match->second];
}

}  // namespace truetake
