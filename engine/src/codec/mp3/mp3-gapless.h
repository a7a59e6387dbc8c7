// The tags in which MP3 encoders declare the silence that they added before and after the audio.
#pragma once

#include <optional>

#include "codec/mp3/mp3-packet-reader.h"

namespace truetake {

struct GaplessInfo {
  int64_t delayFrameCount;
  int64_t paddingFrameCount;
  // Of all audio packets that the encoder wrote, delay and padding included.
  int64_t encodedFrameCount;
};

// True for a Xing, Info or VBRI packet, which starts a file and holds no audio.
bool isMetadataPacket(const Mp3Packet& packet);

// Reads the extension that LAME and FFmpeg add to a Xing or Info packet.
std::optional<GaplessInfo> readLameTag(const Mp3Packet& packet);

// Reads the iTunSMPB comment that iTunes puts in the ID3 tag.
std::optional<GaplessInfo> readItunesComment(const File& file);

}  // namespace truetake
