#include "waveform/waveform-file.h"

#include <array>
#include <filesystem>

#include "support/file.h"
#include "waveform/waveform-builder.h"

namespace truetake {
namespace {

// Mirrors the little-endian bytes of the file.
struct Header {
  std::array<char, 4> magic = {'T', 'T', 'W', 'F'};
  uint32_t formatVersion = 1;
  uint32_t bucketMs = kWaveformBucketMs;
  uint32_t peakCount = 0;
  uint64_t audioByteCount = 0;

  bool operator==(const Header&) const = default;
};
static_assert(sizeof(Header) == 24);

}  // namespace

void writeWaveformFile(const std::string& path, const WaveformLevel& peaks, uint64_t audioByteCount) {
  const Header header = {.peakCount = static_cast<uint32_t>(peaks.size()), .audioByteCount = audioByteCount};
  const File file(path, File::Mode::Create);
  file.writeBytes(0, &header, sizeof header);
  file.writeBytes(sizeof header, peaks.data(), peaks.size());
}

std::optional<WaveformLevel> readWaveformFile(const std::string& path, uint64_t audioByteCount) {
  if (!std::filesystem::exists(path)) return std::nullopt;
  const File file(path, File::Mode::Read);
  Header header;
  if (file.readBytes(0, &header, sizeof header) < sizeof header) return std::nullopt;

  const auto presentPeakCount = static_cast<uint32_t>(file.getByteCount() - int64_t{sizeof header});
  const Header expectedHeader = {.peakCount = presentPeakCount, .audioByteCount = audioByteCount};
  if (header != expectedHeader) return std::nullopt;

  WaveformLevel peaks(header.peakCount);
  file.readBytes(sizeof header, peaks.data(), peaks.size());
  return peaks;
}

}  // namespace truetake
