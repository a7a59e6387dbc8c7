// The TurboModule "TruetakeIncomingFiles": a queue of the files that other apps hand to Truetake.
// takeFiles() returns [{ uri, name }] and empties it; the device event "TruetakeIncomingFile" follows each
// addition. The queue belongs to the process, because a file can arrive before JavaScript runs.
#pragma once

#include <string>

namespace truetake {

// Call it once, before React Native starts.
void registerIncomingFilesModule();

// Safe on any thread. An empty `name` becomes null.
void addIncomingFile(const std::string& uri, const std::string& name);

}  // namespace truetake
