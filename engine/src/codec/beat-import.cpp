#include "codec/beat-import.h"

#include "codec/audio-file.h"
#include "codec/decode-blocks.h"
#include "codec/downmix.h"
#include "codec/resampling-decoder.h"
#include "codec/wav-writer.h"
#include "support/engine-error.h"
#include "support/pending-output-set.h"
#include "waveform/waveform-builder.h"
#include "waveform/waveform-file.h"

namespace truetake {
namespace {

namespace fs = std::filesystem;

constexpr int64_t kMaxBeatSeconds = 15 * 60;
constexpr int kConvertedSampleRate = 48000;
// The share of the progress that decoding takes when the file is then copied.
constexpr double kDecodeProgressFraction = 0.9;
constexpr size_t kCopyBlockByteCount = 256 * 1024;

bool isSongSampleRate(int sampleRate) {
  return sampleRate == 44100 || sampleRate == 48000;
}

// Also passes the frames to `writer`, unless it is null.
WaveformBuilder decodeBeat(AudioDecoder& decoder, WavWriter* writer, const Job& job) {
  const int64_t maxFrameCount = kMaxBeatSeconds * decoder.getFormat().sampleRate;
  WaveformBuilder waveform(decoder.getFormat());
  decodeBlocks(decoder, job, [&](const float* frames, size_t frameCount) {
    waveform.appendFrames(frames, frameCount);
    if (waveform.getFrameCount() > maxFrameCount) {
      throw EngineError(ErrorCode::DurationLimit, "the beat's duration exceeds ", kMaxBeatSeconds, " s");
    }
    if (writer) writer->appendFrames(frames, frameCount);
  });
  return waveform;
}

WaveformBuilder storeConvertedBeat(AudioDecoder& decoder, const std::string& outputPath, const Job& job) {
  // Resampling a loud beat raises its peaks above full scale, where an integer format would clip.
  WavWriter writer(outputPath, decoder.getFormat(), SampleFormat::Float32);
  WaveformBuilder waveform = decodeBeat(decoder, &writer, job);
  writer.finishFile();
  return waveform;
}

void copyFile(const std::string& sourcePath, const std::string& outputPath, const Job& job) {
  const File source(sourcePath, File::Mode::Read);
  const File output(outputPath, File::Mode::Create);
  const auto totalByteCount = static_cast<double>(source.getByteCount());
  std::vector<uint8_t> bytes(kCopyBlockByteCount);
  int64_t offset = 0;
  while (const size_t byteCount = source.readBytes(offset, bytes.data(), bytes.size())) {
    output.writeBytes(offset, bytes.data(), byteCount);
    offset += static_cast<int64_t>(byteCount);
    job.reportProgress(static_cast<double>(offset) / totalByteCount);
  }
}

WaveformBuilder storeOriginalBeat(AudioDecoder& decoder, const std::string& sourcePath,
                                  const std::string& outputPath, const Job& job) {
  WaveformBuilder waveform = decodeBeat(decoder, nullptr, job.createStage(0, kDecodeProgressFraction));
  copyFile(sourcePath, outputPath, job.createStage(kDecodeProgressFraction, 1));
  return waveform;
}

}  // namespace

ImportedBeat importBeat(const std::string& sourcePath, const std::string& outputDirectory,
                        const Platform& platform, const Job& job) {
  auto [decoder, extension] = openAudioFile(sourcePath, *platform.systemCodec, platform.threadCount);
  decoder = downmixSurround(std::move(decoder));
  std::optional<int> convertedFromRate;
  if (!isSongSampleRate(decoder->getFormat().sampleRate)) {
    convertedFromRate = decoder->getFormat().sampleRate;
    decoder = createResamplingDecoder(std::move(decoder), kConvertedSampleRate, platform.threadCount);
    extension = "wav";
  }

  const std::string beatPath = fs::path(outputDirectory) / joinText("beat.", extension);
  const std::string waveformPath = fs::path(outputDirectory) / "beat.peaks";
  PendingOutputSet outputs;
  const std::string& temporaryPath = outputs.addFile(beatPath);
  const WaveformBuilder waveform = convertedFromRate
                                       ? storeConvertedBeat(*decoder, temporaryPath, job)
                                       : storeOriginalBeat(*decoder, sourcePath, temporaryPath, job);
  writeWaveformFile(outputs.addFile(waveformPath), quantizePeaks(waveform.getBucketPeaks()),
                    fs::file_size(temporaryPath));
  outputs.commitFiles();
  return {.path = beatPath,
          .waveformPath = waveformPath,
          .format = decoder->getFormat(),
          .frameCount = waveform.getFrameCount(),
          .convertedFromRate = convertedFromRate,
          .bucketPeaks = waveform.getBucketPeaks()};
}

}  // namespace truetake
