// A file descriptor with positioned reads and writes, so threads can share it. Failures throw EngineError.
#pragma once

#include <sys/types.h>

#include <cstdint>
#include <string>

namespace truetake {

class File {
 public:
  enum class Mode { Read, Create, Update };
  using WriteFunction = ssize_t (*)(int descriptor, const void* bytes, size_t byteCount, off_t offset);

  // Replaces pwrite for every File. The development machine's virtual disk is the only caller.
  static void setWriteFunction(WriteFunction writeFunction);

  // Mode::Create truncates an existing file and creates missing parent directories.
  File(const std::string& path, Mode mode);
  File(File&& other) noexcept;
  ~File();

  const std::string& getPath() const { return path_; }
  int64_t getByteCount() const;

  // Returns the number of bytes read, which is below byteCount only at the end of the file.
  size_t readBytes(int64_t offset, void* bytes, size_t byteCount) const;
  void writeBytes(int64_t offset, const void* bytes, size_t byteCount) const;
  void setByteCount(int64_t byteCount) const;
  void syncToStorage() const;

 private:
  std::string path_;
  int descriptor_;
};

}  // namespace truetake
