// The header of an MPEG audio packet of layer II or III. The standard calls a packet a frame; in this
// engine a frame is one sample of each channel.
#pragma once

#include <cstdint>
#include <optional>

namespace truetake {

constexpr int kMp3HeaderByteCount = 4;
constexpr int kMaxMp3PacketFrameCount = 1152;

struct Mp3Header {
  int layer;
  int sampleRate;
  int channelCount;
  int frameCount;
  // Of the whole packet.
  int byteCount;
  // In layer III, side information follows the header.
  int sideInfoByteCount;

  // The bit rate and the channel mode may change within a stream.
  bool isSameStream(const Mp3Header& other) const {
    return layer == other.layer && sampleRate == other.sampleRate;
  }
};

// Reads kMp3HeaderByteCount bytes. Returns nothing unless they are a header with a standard bit rate.
std::optional<Mp3Header> parseMp3Header(const uint8_t* bytes);

}  // namespace truetake
