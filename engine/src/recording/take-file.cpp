#include "recording/take-file.h"

#include <filesystem>

#include "support/engine-error.h"

namespace truetake {
namespace {

// The body of the RIFF chunk starts after its id and its size.
constexpr int64_t kRiffBodyOffset = 8;

// A chunk's size is the 32-bit field just before its body.
void writeChunkSize(const File& file, int64_t bodyOffset, int64_t endOffset) {
  const auto byteCount = static_cast<uint32_t>(endOffset - bodyOffset);
  file.writeBytes(bodyOffset - int64_t{sizeof byteCount}, &byteCount, sizeof byteCount);
}

}  // namespace

void throwIfFileHasAudio(const std::string& path) {
  if (std::filesystem::is_regular_file(path) && std::filesystem::file_size(path) > kWavHeaderByteCount) {
    throw EngineError(ErrorCode::InvalidArgument, "path is \"", path,
                      "\", which has audio; expected a new file");
  }
}

WavLayout repairTakeFile(const std::string& path) {
  const File file(path, File::Mode::Update);
  const int64_t byteCount = file.getByteCount();
  if (byteCount < kWavHeaderByteCount) return {};
  std::optional<WavLayout> layout = readWavLayout(file);
  if (!layout) throw EngineError(ErrorCode::DecodeFailed, path, " has no WAV header");

  layout->frameCount = (byteCount - layout->dataOffset) / layout->getBytesPerFrame();
  const int64_t endOffset = layout->dataOffset + layout->frameCount * layout->getBytesPerFrame();
  if (endOffset < byteCount) file.setByteCount(endOffset);
  writeChunkSize(file, kRiffBodyOffset, endOffset);
  writeChunkSize(file, layout->dataOffset, endOffset);
  return *layout;
}

}  // namespace truetake
