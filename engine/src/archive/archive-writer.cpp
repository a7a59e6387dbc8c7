#include "archive/archive-writer.h"

#include <set>

#include "archive/zip-file.h"
#include "support/pending-output-set.h"

namespace truetake {
namespace {

void checkContents(const std::string& manifestJson, const std::vector<ArchiveFile>& files) {
  checkArchiveLimit("the manifest's byte count", manifestJson.size(), kMaxManifestByteCount);
  checkArchiveLimit("the entry count", files.size() + 1, kMaxEntryCount);
  std::set<std::string> names = {kManifestName};
  for (const ArchiveFile& file : files) {
    checkArchiveLimit("an entry name's byte count", file.name.size(), kMaxEntryNameByteCount);
    if (file.name.empty() || file.name.ends_with('/') || !names.insert(file.name).second) {
      throw EngineError(ErrorCode::InvalidArgument, "an entry's name is \"", file.name,
                        "\"; expected a unique file name");
    }
  }
}

}  // namespace

void writeArchive(const std::string& outputPath, const std::string& manifestJson,
                  const std::vector<ArchiveFile>& files, const Job& job) {
  checkContents(manifestJson, files);
  uint64_t totalByteCount = manifestJson.size();
  for (const ArchiveFile& file : files) totalByteCount += std::filesystem::file_size(file.path);

  PendingOutputSet outputs;
  ZipFile zipFile(outputs.addFile(outputPath), totalByteCount);
  zipFile.addEntry(kManifestName, manifestJson.size(), [&](int64_t offset, void* bytes, size_t byteCapacity) {
    return manifestJson.copy(static_cast<char*>(bytes), byteCapacity, static_cast<size_t>(offset));
  });

  uint64_t writtenByteCount = manifestJson.size();
  for (const ArchiveFile& file : files) {
    const File source(file.path, File::Mode::Read);
    const auto readContent = [&](int64_t offset, void* bytes, size_t byteCapacity) {
      const size_t byteCount = source.readBytes(offset, bytes, byteCapacity);
      writtenByteCount += byteCount;
      if (byteCount > 0) job.reportProgress(static_cast<double>(writtenByteCount) / totalByteCount);
      return byteCount;
    };
    zipFile.addEntry(file.name, static_cast<uint64_t>(source.getByteCount()), readContent);
  }
  zipFile.finishFile();
  outputs.commitFiles();
}

}  // namespace truetake
