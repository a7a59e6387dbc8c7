// Writes an archive of a manifest and files.
#pragma once

#include <vector>

#include "archive/archive-format.h"
#include "support/job.h"

namespace truetake {

// Throws ArchiveLimit rather than write an archive that ArchiveReader would refuse.
void writeArchive(const std::string& outputPath, const std::string& manifestJson,
                  const std::vector<ArchiveFile>& files, const Job& job);

}  // namespace truetake
