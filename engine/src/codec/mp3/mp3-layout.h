// The format and the true length of an MP3 file, found by counting its packets.
#pragma once

#include <optional>
#include <string>

#include "codec/audio-stream.h"

namespace truetake {

struct Mp3Layout {
  // Stereo if any packet is.
  AudioFormat format;
  // The range that is audio, among the decoded frames of all packets.
  int64_t startFrame;
  int64_t endFrame;
};

// Returns nothing if the file has no MP3 packets. Throws DecodeFailed if their sample rate changes.
std::optional<Mp3Layout> readMp3Layout(const std::string& path);

}  // namespace truetake
