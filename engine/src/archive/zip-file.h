// A miniz archive whose reads and writes go through File.
#pragma once

#include <functional>

#include "miniz-library.h"
#include "support/deferred-exception.h"
#include "support/engine-error.h"
#include "support/file.h"

namespace truetake {

class ZipFile {
 public:
  // Fills `bytes` with an entry's content from `offset` on, and returns their number; 0 ends the entry.
  using ContentSource = std::function<size_t(int64_t offset, void* bytes, size_t byteCapacity)>;
  using ContentSink = std::function<void(int64_t offset, const void* bytes, size_t byteCount)>;

  // Opens an archive for reading. Throws InvalidArchive or ArchiveLimit.
  explicit ZipFile(const std::string& path);
  // Creates an archive for entries of contentByteCount bytes in total.
  ZipFile(const std::string& path, uint64_t contentByteCount);
  ZipFile(const ZipFile&) = delete;
  ~ZipFile();

  // For an opened archive.
  uint32_t getEntryCount() const { return archive_.m_total_files; }
  mz_zip_archive_file_stat getEntryStatus(uint32_t index);
  // Verifies the checksum after the last bytes.
  void extractEntry(uint32_t index, const ContentSink& writeContent);

  // For a created archive.
  void addEntry(const std::string& name, uint64_t byteCount, const ContentSource& readContent);
  void finishFile();

 private:
  static size_t readArchiveBytes(void* zipFile, mz_uint64 offset, void* bytes, size_t byteCount);
  static size_t writeArchiveBytes(void* zipFile, mz_uint64 offset, const void* bytes, size_t byteCount);
  static void* allocateCentralDirectory(void* zipFile, void* memory, size_t elementSize, size_t elementCount);

  // After a miniz call: rethrows the exception of a callback, or else reports a failure as `code`.
  void checkResult(bool hasSucceeded, ErrorCode code, const std::string& operation);

  File file_;
  DeferredException callbackException_;
  mz_zip_archive archive_ = {};
};

}  // namespace truetake
