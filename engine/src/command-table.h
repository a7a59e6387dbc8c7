// The calls that JavaScript can make, by name. Both bindings dispatch through this table.
#pragma once

#include <functional>
#include <map>
#include <string>

#include "support/argument.h"
#include "support/job.h"
#include "support/value.h"

namespace truetake {

// Separate queues keep Stop and the timeline responsive while a render or an export runs.
enum class CommandQueue {
  // Playback and recording, one call at a time and in order.
  Transport,
  // Short reads.
  Query,
  // Calls that process a whole file.
  Batch,
};

struct Command {
  CommandQueue queue;
  // `arguments` is the array of JavaScript arguments. A thrown exception rejects the call.
  std::function<Value(const Argument& arguments, const Job& job)> run;
};

using CommandTable = std::map<std::string, Command>;

// Sends an event to JavaScript. Safe on any thread but the audio thread, and never waits for JavaScript.
using EventSink = std::function<void(const std::string& name, Value payload)>;

}  // namespace truetake
