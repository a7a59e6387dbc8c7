#include "support/engine-error.h"

#include <cerrno>
#include <filesystem>
#include <system_error>

namespace truetake {

const char* getErrorCodeName(ErrorCode code) {
  switch (code) {
    case ErrorCode::DecodeFailed:
      return "DECODE_FAILED";
    case ErrorCode::DurationLimit:
      return "DURATION_LIMIT";
    case ErrorCode::NoSpace:
      return "NO_SPACE";
    case ErrorCode::InvalidArchive:
      return "INVALID_ARCHIVE";
    case ErrorCode::ArchiveLimit:
      return "ARCHIVE_LIMIT";
    case ErrorCode::InvalidArgument:
      return "INVALID_ARGUMENT";
    case ErrorCode::DeviceUnavailable:
      return "DEVICE_UNAVAILABLE";
    case ErrorCode::CodecUnavailable:
      return "CODEC_UNAVAILABLE";
    case ErrorCode::FileNotFound:
      return "FILE_NOT_FOUND";
    case ErrorCode::IoFailed:
      return "IO_FAILED";
    case ErrorCode::Cancelled:
      return "CANCELLED";
    case ErrorCode::Internal:
      break;
  }
  return "INTERNAL";
}

EngineError createSystemError(int errorNumber, const std::string& operation) {
  ErrorCode code = ErrorCode::IoFailed;
  if (errorNumber == ENOSPC || errorNumber == EDQUOT) code = ErrorCode::NoSpace;
  if (errorNumber == ENOENT) code = ErrorCode::FileNotFound;
  return EngineError(code, operation, ": ", std::generic_category().message(errorNumber));
}

EngineError convertCurrentException() {
  try {
    throw;
  } catch (const EngineError& error) {
    return error;
  } catch (const std::filesystem::filesystem_error& error) {
    return createSystemError(error.code().value(), error.path1().string());
  } catch (const std::exception& error) {
    return EngineError(ErrorCode::Internal, error.what());
  }
}

}  // namespace truetake
