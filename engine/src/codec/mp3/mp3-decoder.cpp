#include "codec/mp3/mp3-decoder.h"

#include <algorithm>
#include <array>
#include <new>

#include "codec/mp3/mp3-layout.h"
#include "codec/mp3/mp3-packet-reader.h"
#include "codec/parallel-decoder.h"
#include "mp3-packet-decoder.h"

namespace truetake {
namespace {

// About 2 MB of output, beside which the warm-up costs a few percent.
constexpr size_t kChunkPacketCount = 256;
// A packet depends on the two before it (1441 bytes each at most), and they on up to 511 bytes of audio
// data in earlier packets. After this many bytes a new decoder is in the same state as a continuing one.
constexpr size_t kWarmUpByteCount = 6 * 1024;

struct Chunk {
  std::vector<Mp3Packet> packets;
  // The range to keep, counted from the first frame of the first packet.
  int64_t startFrame;
  int64_t endFrame;
};

using PacketSamples = std::array<float, 2 * kMaxMp3PacketFrameCount>;

void convertMonoToStereo(PacketSamples& samples) {
  for (size_t index = samples.size() - 1; index > 0; --index) samples[index] = samples[index / 2];
}

// Runs on a worker thread.
void decodeChunk(const Chunk& chunk, int channelCount, std::vector<float>& output) {
  const std::unique_ptr<Mp3PacketDecoder, void (*)(Mp3PacketDecoder*)> decoder(createMp3PacketDecoder(),
                                                                               destroyMp3PacketDecoder);
  if (!decoder) throw std::bad_alloc();

  PacketSamples samples = {};
  int64_t packetStartFrame = 0;
  for (const auto& [header, bytes] : chunk.packets) {
    // A damaged packet becomes silence, so that the audio after it keeps its timing.
    if (decodeMp3Packet(decoder.get(), bytes.data(), header.byteCount, samples.data()) == 0) samples.fill(0);
    if (header.channelCount < channelCount) convertMonoToStereo(samples);

    const int64_t startFrame = std::clamp<int64_t>(chunk.startFrame - packetStartFrame, 0, header.frameCount);
    const int64_t endFrame =
        std::clamp<int64_t>(chunk.endFrame - packetStartFrame, startFrame, header.frameCount);
    output.insert(output.end(), samples.data() + startFrame * channelCount,
                  samples.data() + endFrame * channelCount);
    packetStartFrame += header.frameCount;
  }
}

class Mp3Decoder final : public ParallelDecoder {
 public:
  Mp3Decoder(const std::string& path, const Mp3Layout& layout, int threadCount)
      : ParallelDecoder(threadCount), reader_(path), layout_(layout) {}

  AudioFormat getFormat() const override { return layout_.format; }
  int64_t getEstimatedFrameCount() const override { return layout_.endFrame - layout_.startFrame; }

 private:
  ChunkTask createNextTask() override {
    Chunk chunk = {.packets = {warmUpPackets_.begin(), warmUpPackets_.end()},
                   .startFrame = std::max(layout_.startFrame, nextPacketStartFrame_) - warmUpStartFrame_,
                   .endFrame = layout_.endFrame - warmUpStartFrame_};
    size_t newPacketCount = 0;
    for (; newPacketCount < kChunkPacketCount; ++newPacketCount) {
      std::optional<Mp3Packet> packet = reader_.readPacket();
      if (!packet) break;
      nextPacketStartFrame_ += packet->header.frameCount;
      addWarmUpPacket(*packet);
      chunk.packets.push_back(std::move(*packet));
    }
    if (newPacketCount == 0) return nullptr;
    return std::bind_front(decodeChunk, std::move(chunk), layout_.format.channelCount);
  }

  void addWarmUpPacket(const Mp3Packet& packet) {
    warmUpPackets_.push_back(packet);
    warmUpByteCount_ += packet.bytes.size();
    while (warmUpByteCount_ - warmUpPackets_.front().bytes.size() >= kWarmUpByteCount) {
      warmUpByteCount_ -= warmUpPackets_.front().bytes.size();
      warmUpStartFrame_ += warmUpPackets_.front().header.frameCount;
      warmUpPackets_.pop_front();
    }
  }

  Mp3PacketReader reader_;
  Mp3Layout layout_;
  int64_t nextPacketStartFrame_ = 0;
  // The latest packets, which the next chunk decodes again and discards.
  std::deque<Mp3Packet> warmUpPackets_;
  size_t warmUpByteCount_ = 0;
  int64_t warmUpStartFrame_ = 0;
};

}  // namespace

std::unique_ptr<AudioDecoder> openMp3Decoder(const std::string& path, int threadCount) {
  const std::optional<Mp3Layout> layout = readMp3Layout(path);
  return layout ? std::make_unique<Mp3Decoder>(path, *layout, threadCount) : nullptr;
}

}  // namespace truetake
