#include "archive/zip-file.h"

#include <cstdlib>

#include "archive/archive-format.h"
#include "archive/crc32.h"

extern "C" mz_ulong mz_crc32(mz_ulong checksum, const mz_uint8* bytes, size_t byteCount) {
  return truetake::updateCrc32(static_cast<uint32_t>(checksum), bytes, byteCount);
}

namespace truetake {
namespace {

// Room for kMaxEntryCount records with the longest name and the usual extra fields.
constexpr uint64_t kMaxCentralDirectoryByteCount = 8 * 1024 * 1024;
// The local headers take no more room than the central directory.
constexpr uint64_t kMaxZip32ContentByteCount = UINT32_MAX - 2 * kMaxCentralDirectoryByteCount;

// A miniz callback whose opaque pointer is the address of a `Function`.
template <typename Function, typename Bytes>
size_t callFunction(void* function, mz_uint64 offset, Bytes* bytes, size_t byteCount) {
  return (*static_cast<Function*>(function))(static_cast<int64_t>(offset), bytes, byteCount);
}

}  // namespace

ZipFile::ZipFile(const std::string& path) : file_(path, File::Mode::Read) {
  archive_.m_pIO_opaque = this;
  archive_.m_pRead = readArchiveBytes;
  archive_.m_pRealloc = allocateCentralDirectory;
  archive_.m_pAlloc_opaque = this;
  const auto byteCount = static_cast<uint64_t>(file_.getByteCount());
  checkResult(mz_zip_reader_init(&archive_, byteCount, MZ_ZIP_FLAG_DO_NOT_SORT_CENTRAL_DIRECTORY),
              ErrorCode::InvalidArchive, "open");
}

ZipFile::ZipFile(const std::string& path, uint64_t contentByteCount) : file_(path, File::Mode::Create) {
  archive_.m_pIO_opaque = this;
  archive_.m_pWrite = writeArchiveBytes;
  // miniz changes to zip64 by itself only between entries, and fails if the last one passes 4 GB.
  const mz_uint flags = contentByteCount > kMaxZip32ContentByteCount ? MZ_ZIP_FLAG_WRITE_ZIP64 : 0;
  checkResult(mz_zip_writer_init_v2(&archive_, 0, flags), ErrorCode::Internal, "create");
}

ZipFile::~ZipFile() {
  mz_zip_end(&archive_);
}

mz_zip_archive_file_stat ZipFile::getEntryStatus(uint32_t index) {
  mz_zip_archive_file_stat status;
  checkResult(mz_zip_reader_file_stat(&archive_, index, &status), ErrorCode::InvalidArchive,
              joinText("read entry ", index, " of"));
  return status;
}

void ZipFile::extractEntry(uint32_t index, const ContentSink& writeContent) {
  auto writeBytes = [&](int64_t offset, const void* bytes, size_t byteCount) {
    return callbackException_.runCallback([&] {
      writeContent(offset, bytes, byteCount);
      return byteCount;
    });
  };
  const bool hasSucceeded =
      mz_zip_reader_extract_to_callback(&archive_, index, callFunction<decltype(writeBytes)>, &writeBytes, 0);
  checkResult(hasSucceeded, ErrorCode::InvalidArchive, joinText("extract and verify entry ", index, " of"));
}

void ZipFile::addEntry(const std::string& name, uint64_t byteCount, const ContentSource& readContent) {
  auto readBytes = [&](int64_t offset, void* bytes, size_t byteCapacity) {
    return callbackException_.runCallback([&] { return readContent(offset, bytes, byteCapacity); });
  };
  // Streaming readers such as Java's need an uncompressed entry's size in its local header.
  const mz_uint flags = mz_uint{MZ_NO_COMPRESSION} | MZ_ZIP_FLAG_WRITE_HEADER_SET_SIZE;
  const bool hasSucceeded = mz_zip_writer_add_read_buf_callback(
      &archive_, name.c_str(), callFunction<decltype(readBytes)>, &readBytes, byteCount, nullptr, nullptr, 0,
      flags, nullptr, 0, nullptr, 0);
  checkResult(hasSucceeded, ErrorCode::InvalidArgument, joinText("add entry \"", name, "\" to"));
}

void ZipFile::finishFile() {
  checkResult(mz_zip_writer_finalize_archive(&archive_), ErrorCode::Internal, "finish");
}

size_t ZipFile::readArchiveBytes(void* zipFile, mz_uint64 offset, void* bytes, size_t byteCount) {
  ZipFile& self = *static_cast<ZipFile*>(zipFile);
  // A damaged offset is a fault of the archive, and must not become a file error.
  if (offset > self.archive_.m_archive_size) return 0;
  return self.callbackException_.runCallback(
      [&] { return self.file_.readBytes(static_cast<int64_t>(offset), bytes, byteCount); });
}

size_t ZipFile::writeArchiveBytes(void* zipFile, mz_uint64 offset, const void* bytes, size_t byteCount) {
  ZipFile& self = *static_cast<ZipFile*>(zipFile);
  return self.callbackException_.runCallback([&] {
    self.file_.writeBytes(static_cast<int64_t>(offset), bytes, byteCount);
    return byteCount;
  });
}

// miniz calls this once it knows the entry count and the size of the central directory, before it reads it.
void* ZipFile::allocateCentralDirectory(void* zipFile, void* memory, size_t elementSize,
                                        size_t elementCount) {
  ZipFile& self = *static_cast<ZipFile*>(zipFile);
  return self.callbackException_.runCallback([&] {
    checkArchiveLimit("the entry count", self.getEntryCount(), kMaxEntryCount);
    checkArchiveLimit("the central directory's byte count", elementSize * elementCount,
                      kMaxCentralDirectoryByteCount);
    return std::realloc(memory, elementSize * elementCount);
  });
}

void ZipFile::checkResult(bool hasSucceeded, ErrorCode code, const std::string& operation) {
  callbackException_.rethrowIfCaught();
  if (hasSucceeded) return;
  throw EngineError(code, "cannot ", operation, " ", file_.getPath(), ": ",
                    mz_zip_get_error_string(mz_zip_get_last_error(&archive_)));
}

}  // namespace truetake
