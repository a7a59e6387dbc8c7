// The exception that every engine call reports to JavaScript as { code, message }.
#pragma once

#include <sstream>
#include <stdexcept>
#include <string>

namespace truetake {

enum class ErrorCode {
  DecodeFailed,
  DurationLimit,
  NoSpace,
  InvalidArchive,
  ArchiveLimit,
  InvalidArgument,
  DeviceUnavailable,
  CodecUnavailable,
  FileNotFound,
  IoFailed,
  Cancelled,
  Internal,
};

// Returns the code as JavaScript sees it, such as "DECODE_FAILED".
const char* getErrorCodeName(ErrorCode code);

// Concatenates any values that can be written to a stream.
template <typename... Parts>
std::string joinText(const Parts&... parts) {
  std::ostringstream stream;
  (stream << ... << parts);
  return stream.str();
}

class EngineError : public std::runtime_error {
 public:
  template <typename... Parts>
  explicit EngineError(ErrorCode code, const Parts&... messageParts)
      : std::runtime_error(joinText(messageParts...)), code_(code) {}

  ErrorCode getCode() const { return code_; }

 private:
  ErrorCode code_;
};

// Maps an errno value to NoSpace, FileNotFound or IoFailed.
EngineError createSystemError(int errorNumber, const std::string& operation);

// Converts the exception being handled, whatever its type. Call it inside a catch block.
EngineError convertCurrentException();

}  // namespace truetake
