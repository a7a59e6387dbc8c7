// Reads the packets of an MP3 file in order, skipping tags, damaged stretches and a cut-off last packet.
#pragma once

#include <optional>
#include <vector>

#include "codec/mp3/mp3-header.h"
#include "support/file.h"

namespace truetake {

struct Mp3Packet {
  Mp3Header header;
  std::vector<uint8_t> bytes;
};

class Mp3PacketReader {
 public:
  explicit Mp3PacketReader(const std::string& path) : file_(path, File::Mode::Read) {}

  // Returns nothing at the end of the file.
  std::optional<Mp3Packet> readPacket();

 private:
  std::optional<Mp3Header> seekNextRun();
  bool isRunAt(int64_t offset, int packetCount);
  std::optional<Mp3Header> peekHeader(int64_t offset);
  // Returns nullptr if the file ends before byteCount bytes. The next call invalidates the pointer.
  const uint8_t* peekBytes(int64_t offset, int byteCount);

  File file_;
  int64_t offset_ = 0;
  std::optional<Mp3Header> previousHeader_;
  std::vector<uint8_t> buffer_;
  int64_t bufferOffset_ = 0;
};

}  // namespace truetake
