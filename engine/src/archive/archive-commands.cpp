// The commands that write and read backup archives.
#include <filesystem>

#include "archive/archive-reader.h"
#include "archive/archive-writer.h"
#include "commands.h"

namespace truetake {
namespace {

std::vector<ArchiveFile> parseFiles(const Argument& entries, const std::string& pathFieldName) {
  std::vector<ArchiveFile> files;
  for (const Argument& entry : entries.getElements()) {
    files.push_back({entry["name"].getString(), entry[pathFieldName].getAbsolutePath()});
  }
  return files;
}

Value runCreateArchive(const Argument& arguments, const Job& job) {
  const Argument options = arguments.getElement(0, "options");
  const std::string outputPath = options["outputPath"].getAbsolutePath();
  writeArchive(outputPath, options["manifestJson"].getString(), parseFiles(options["entries"], "path"), job);
  return Value::Object{{"byteCount", std::filesystem::file_size(outputPath)}};
}

Value runReadArchiveIndex(const Argument& arguments, const Job&) {
  ArchiveReader reader(arguments.getElement(0, "archivePath").getAbsolutePath());
  Value::Array entries;
  for (const ArchiveEntry& entry : reader.getEntries()) {
    if (entry.name == kManifestName) continue;
    entries.emplace_back(Value::Object{{"name", entry.name}, {"byteCount", entry.byteCount}});
  }
  return Value::Object{{"manifestJson", reader.readManifest()}, {"entries", std::move(entries)}};
}

Value runExtractArchive(const Argument& arguments, const Job& job) {
  const Argument options = arguments.getElement(0, "options");
  const std::vector<ArchiveFile> files = parseFiles(options["entries"], "outputPath");
  ArchiveReader(options["archivePath"].getAbsolutePath()).extractFiles(files, job);
  return nullptr;
}

}  // namespace

void addArchiveCommands(CommandTable& table, EngineContext&) {
  table["createArchive"] = {CommandQueue::Batch, runCreateArchive};
  table["readArchiveIndex"] = {CommandQueue::Query, runReadArchiveIndex};
  table["extractArchive"] = {CommandQueue::Batch, runExtractArchive};
}

}  // namespace truetake
