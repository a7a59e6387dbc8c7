// Identifies a file's container from its first bytes.
#pragma once

#include <optional>
#include <string_view>

#include "support/file.h"

namespace truetake {

struct Container {
  enum class Decoder { Miniaudio, System, None };

  std::string_view extension;
  Decoder decoder;
};

// Returns nothing for an unknown signature. MP3 has none, so it is among those.
std::optional<Container> detectContainer(const File& file);

}  // namespace truetake
