#include "codec/container.h"

#include <algorithm>

#include "codec/id3-tag.h"

namespace truetake {
namespace {

using namespace std::string_view_literals;
using Decoder = Container::Decoder;

constexpr char kAnyByte = '.';
constexpr size_t kMaxPatternByteCount = 12;

struct Signature {
  std::string_view pattern;
  Container container;
};

constexpr Signature kSignatures[] = {
    {"RIFF....WAVE", {"wav", Decoder::Miniaudio}},
    {"RIFX....WAVE", {"wav", Decoder::Miniaudio}},
    {"RF64....WAVE", {"wav", Decoder::Miniaudio}},
    {"riff\x2E\x91\xCF\x11", {"w64", Decoder::Miniaudio}},
    {"FORM....AIF", {"aiff", Decoder::Miniaudio}},
    {"fLaC", {"flac", Decoder::Miniaudio}},
    {"....ftyp", {"m4a", Decoder::System}},
    {"....moov", {"mov", Decoder::System}},
    {"....mdat", {"mov", Decoder::System}},
    // ADTS, as MPEG-4 or MPEG-2 and with or without a checksum.
    {"\xFF\xF0", {"aac", Decoder::System}},
    {"\xFF\xF1", {"aac", Decoder::System}},
    {"\xFF\xF8", {"aac", Decoder::System}},
    {"\xFF\xF9", {"aac", Decoder::System}},
    {"caff", {"caf", Decoder::System}},
    {"OggS", {"ogg", Decoder::System}},
    {"\x1A\x45\xDF\xA3", {"webm", Decoder::System}},
    {"#!AMR", {"amr", Decoder::System}},
    {"\x30\x26\xB2\x75", {"wma", Decoder::System}},
    // These can hold runs of MP3 packets, and would otherwise be mistaken for a damaged MP3.
    {"RIFF....AVI ", {"avi", Decoder::System}},
    {"\0\0\x01\xBA"sv, {"mpg", Decoder::System}},
    {"PK\x03\x04", {"zip", Decoder::None}},
};

}  // namespace

std::optional<Container> detectContainer(const File& file) {
  char bytes[kMaxPatternByteCount] = {};
  file.readBytes(skipId3Tags(file, 0), bytes, sizeof bytes);
  const auto matchesByte = [](char expected, char actual) {
    return expected == kAnyByte || expected == actual;
  };
  for (const auto& [pattern, container] : kSignatures) {
    if (std::equal(pattern.begin(), pattern.end(), bytes, matchesByte)) return container;
  }
  return std::nullopt;
}

}  // namespace truetake
