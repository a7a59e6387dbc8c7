#include "codec/mp3/mp3-layout.h"

#include <algorithm>

#include "codec/mp3/mp3-gapless.h"
#include "support/engine-error.h"

namespace truetake {
namespace {

// The delay of the decoder's filter bank, which gapless tags do not include.
constexpr int64_t kDecoderDelayFrameCount = 529;

void removeEncoderSilence(Mp3Layout& layout, const Mp3Packet& firstPacket, const std::string& path) {
  const int64_t encodedFrameCount = layout.endFrame - layout.startFrame;
  const std::optional<GaplessInfo> lameInfo = readLameTag(firstPacket);
  const std::optional<GaplessInfo> info =
      lameInfo ? lameInfo : readItunesComment(File(path, File::Mode::Read));
  const bool hasDeclaredLength = info && info->encodedFrameCount == encodedFrameCount;

  // A file that was cut off, or joined to another, no longer ends in the declared padding.
  if (hasDeclaredLength)
    layout.endFrame -= std::max<int64_t>(info->paddingFrameCount - kDecoderDelayFrameCount, 0);
  // Converters copy iTunes comments between files, so one of another length says nothing about this file.
  if (hasDeclaredLength || lameInfo) layout.startFrame += info->delayFrameCount + kDecoderDelayFrameCount;
  layout.endFrame = std::max(layout.startFrame, layout.endFrame);
}

}  // namespace

std::optional<Mp3Layout> readMp3Layout(const std::string& path) {
  Mp3PacketReader reader(path);
  const std::optional<Mp3Packet> firstPacket = reader.readPacket();
  if (!firstPacket) return std::nullopt;

  const Mp3Header& firstHeader = firstPacket->header;
  Mp3Layout layout = {.format = {firstHeader.sampleRate, firstHeader.channelCount},
                      .startFrame = isMetadataPacket(*firstPacket) ? firstHeader.frameCount : 0,
                      .endFrame = firstHeader.frameCount};
  while (const std::optional<Mp3Packet> packet = reader.readPacket()) {
    if (packet->header.sampleRate != firstHeader.sampleRate) {
      throw EngineError(ErrorCode::DecodeFailed, "sampleRate of ", path, " changes from ",
                        firstHeader.sampleRate, " to ", packet->header.sampleRate);
    }
    layout.format.channelCount = std::max(layout.format.channelCount, packet->header.channelCount);
    layout.endFrame += packet->header.frameCount;
  }
  removeEncoderSilence(layout, *firstPacket, path);
  return layout;
}

}  // namespace truetake
