#include "tuning/pitch-curve-file.h"

#include <array>
#include <bit>

#include "support/engine-error.h"
#include "support/file.h"

namespace truetake {
namespace {

constexpr std::array<char, 4> kMagic = {'T', 'T', 'P', 'C'};
constexpr uint32_t kVersion = 1;
// MIDI note 127.
constexpr float kMaxCents = 12700;

struct Header {
  std::array<char, 4> magic;
  uint32_t version;
  uint32_t frameCount;
};

static_assert(std::endian::native == std::endian::little && sizeof(Header) == 12 &&
                  sizeof(PitchCurveFrame) == 8,
              "the structs are copied to and from the file as they are");

bool isValidPitch(float cents) {
  return cents >= 0 && cents <= kMaxCents;
}

}  // namespace

void writePitchCurveFile(const std::string& path, const PitchCurve& curve) {
  const File file(path, File::Mode::Create);
  const Header header = {kMagic, kVersion, static_cast<uint32_t>(curve.size())};
  file.writeBytes(0, &header, sizeof header);
  file.writeBytes(sizeof header, curve.data(), curve.size() * sizeof(PitchCurveFrame));
}

PitchCurve readPitchCurveFile(const std::string& path) {
  const File file(path, File::Mode::Read);
  Header header = {};
  if (file.readBytes(0, &header, sizeof header) < sizeof header || header.magic != kMagic) {
    throw EngineError(ErrorCode::DecodeFailed, path, " is not a pitch curve");
  }
  if (header.version != kVersion) {
    throw EngineError(ErrorCode::DecodeFailed, path, " has version ", header.version, "; expected ",
                      kVersion);
  }
  const uint64_t expectedByteCount = sizeof header + uint64_t{header.frameCount} * sizeof(PitchCurveFrame);
  if (static_cast<uint64_t>(file.getByteCount()) != expectedByteCount) {
    throw EngineError(ErrorCode::DecodeFailed, path, " has ", file.getByteCount(), " bytes; expected ",
                      expectedByteCount);
  }

  PitchCurve curve(header.frameCount);
  file.readBytes(sizeof header, curve.data(), curve.size() * sizeof(PitchCurveFrame));
  for (const PitchCurveFrame& frame : curve) {
    if (!isValidPitch(frame.detectedCents) || !isValidPitch(frame.tunedCents)) {
      throw EngineError(ErrorCode::DecodeFailed, path, " has a pitch outside 0 to ", kMaxCents, " cents");
    }
  }
  return curve;
}

}  // namespace truetake
