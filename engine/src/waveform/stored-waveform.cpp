#include "waveform/stored-waveform.h"

#include <filesystem>

#include "codec/read-back.h"
#include "support/engine-error.h"
#include "support/pending-output.h"
#include "waveform/waveform-file.h"

namespace truetake {

WaveformLevel loadWaveform(const std::string& audioPath, const std::string& waveformPath,
                           const Platform& platform, const Job& job) {
  const uint64_t audioByteCount = std::filesystem::file_size(audioPath);
  if (std::optional<WaveformLevel> storedPeaks = readWaveformFile(waveformPath, audioByteCount)) {
    return std::move(*storedPeaks);
  }

  WaveformLevel peaks = quantizePeaks(readBackFile(audioPath, platform, job).bucketPeaks);
  try {
    const PendingOutput output(waveformPath);
    writeWaveformFile(output.getTemporaryPath(), peaks, audioByteCount);
    output.commitFile();
  } catch (const std::exception&) {
    // A take that a full disk ended must still be drawn. A later call stores its peaks.
    if (convertCurrentException().getCode() != ErrorCode::NoSpace) throw;
  }
  return peaks;
}

}  // namespace truetake
