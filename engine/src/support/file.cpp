#include "support/file.h"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

#include <atomic>
#include <cerrno>
#include <filesystem>
#include <utility>

#include "support/engine-error.h"

namespace truetake {
namespace {

static_assert(sizeof(off_t) == 8, "32-bit builds need _FILE_OFFSET_BITS=64 for backups above 2 GB");

std::atomic<File::WriteFunction> currentWriteFunction =
    +[](int descriptor, const void* bytes, size_t byteCount, off_t offset) {
      return pwrite(descriptor, bytes, byteCount, offset);
    };

int openDescriptor(const std::string& path, File::Mode mode) {
  int flags = mode == File::Mode::Read ? O_RDONLY : O_RDWR;
  if (mode == File::Mode::Create) {
    flags |= O_CREAT | O_TRUNC;
    std::filesystem::create_directories(std::filesystem::path(path).parent_path());
  }
  const int descriptor = open(path.c_str(), flags | O_CLOEXEC, 0644);
  if (descriptor < 0) throw createSystemError(errno, "open " + path);
  return descriptor;
}

}  // namespace

void File::setWriteFunction(WriteFunction writeFunction) {
  currentWriteFunction = writeFunction;
}

File::File(const std::string& path, Mode mode) : path_(path), descriptor_(openDescriptor(path, mode)) {}

File::File(File&& other) noexcept
    : path_(std::move(other.path_)), descriptor_(std::exchange(other.descriptor_, -1)) {}

File::~File() {
  if (descriptor_ >= 0) close(descriptor_);
}

int64_t File::getByteCount() const {
  struct stat status;
  if (fstat(descriptor_, &status) != 0) throw createSystemError(errno, "fstat " + path_);
  return status.st_size;
}

size_t File::readBytes(int64_t offset, void* bytes, size_t byteCount) const {
  size_t readCount = 0;
  while (readCount < byteCount) {
    const ssize_t result = pread(descriptor_, static_cast<char*>(bytes) + readCount, byteCount - readCount,
                                 offset + static_cast<int64_t>(readCount));
    if (result == 0) break;
    if (result < 0 && errno != EINTR) throw createSystemError(errno, "read " + path_);
    if (result > 0) readCount += static_cast<size_t>(result);
  }
  return readCount;
}

void File::writeBytes(int64_t offset, const void* bytes, size_t byteCount) const {
  const WriteFunction writeFunction = currentWriteFunction;
  size_t writtenCount = 0;
  while (writtenCount < byteCount) {
    const ssize_t result =
        writeFunction(descriptor_, static_cast<const char*>(bytes) + writtenCount, byteCount - writtenCount,
                      offset + static_cast<int64_t>(writtenCount));
    if (result < 0 && errno != EINTR) throw createSystemError(errno, "write " + path_);
    if (result > 0) writtenCount += static_cast<size_t>(result);
  }
}

void File::setByteCount(int64_t byteCount) const {
  if (ftruncate(descriptor_, byteCount) != 0) throw createSystemError(errno, "truncate " + path_);
}

void File::syncToStorage() const {
  if (fsync(descriptor_) != 0) throw createSystemError(errno, "fsync " + path_);
}

}  // namespace truetake
