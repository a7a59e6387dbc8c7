// ID3v2 tags, which precede the audio of many MP3 files and of some AAC and FLAC files.
#pragma once

#include "support/file.h"

namespace truetake {

// Returns the offset after any consecutive tags that start at `offset`.
int64_t skipId3Tags(const File& file, int64_t offset);

}  // namespace truetake
