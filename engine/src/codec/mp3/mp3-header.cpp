#include "codec/mp3/mp3-header.h"

namespace truetake {
namespace {

constexpr int kMpeg1VersionIndex = 3;
constexpr int kMonoModeIndex = 3;

// In these tables 0 marks a reserved index, or the free bit rate.
// Rows: MPEG-2.5, reserved, MPEG-2, MPEG-1.
constexpr int kSampleRates[4][4] = {{11025, 12000, 8000}, {}, {22050, 24000, 16000}, {44100, 48000, 32000}};
constexpr int kMpeg1Layer2Kbps[16] = {0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384};
constexpr int kMpeg1Layer3Kbps[16] = {0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320};
constexpr int kMpeg2Kbps[16] = {0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160};

int getKbps(bool isMpeg1, int layer, int bitRateIndex) {
  if (!isMpeg1) return kMpeg2Kbps[bitRateIndex];
  return layer == 2 ? kMpeg1Layer2Kbps[bitRateIndex] : kMpeg1Layer3Kbps[bitRateIndex];
}

int getSideInfoByteCount(bool isMpeg1, bool isMono) {
  if (isMpeg1) return isMono ? 17 : 32;
  return isMono ? 9 : 17;
}

}  // namespace

std::optional<Mp3Header> parseMp3Header(const uint8_t* bytes) {
  const bool hasSyncWord = bytes[0] == 0xFF && (bytes[1] & 0xE0) == 0xE0;
  const int layer = 4 - (bytes[1] >> 1 & 3);
  if (!hasSyncWord || (layer != 2 && layer != 3)) return std::nullopt;

  const int versionIndex = bytes[1] >> 3 & 3;
  const bool isMpeg1 = versionIndex == kMpeg1VersionIndex;
  const int sampleRate = kSampleRates[versionIndex][bytes[2] >> 2 & 3];
  const int bytesPerSecond = getKbps(isMpeg1, layer, bytes[2] >> 4) * 1000 / 8;
  if (sampleRate == 0 || bytesPerSecond == 0) return std::nullopt;

  const int paddingByteCount = bytes[2] >> 1 & 1;
  const bool isMono = bytes[3] >> 6 == kMonoModeIndex;
  const int frameCount = isMpeg1 || layer == 2 ? kMaxMp3PacketFrameCount : kMaxMp3PacketFrameCount / 2;
  return Mp3Header{.layer = layer,
                   .sampleRate = sampleRate,
                   .channelCount = isMono ? 1 : 2,
                   .frameCount = frameCount,
                   .byteCount = frameCount * bytesPerSecond / sampleRate + paddingByteCount,
                   .sideInfoByteCount = getSideInfoByteCount(isMpeg1, isMono)};
}

}  // namespace truetake
