// Runs commands off the JavaScript thread. A binding owns one Engine and only converts values.
#pragma once

#include <map>
#include <mutex>
#include <string>

#include "commands.h"
#include "support/task-queue.h"

namespace truetake {

class Engine {
 public:
  Engine(Platform platform, EventSink emitEvent);
  // Cancels the calls in progress, waits for them and finalises a running take.
  ~Engine();

  // Returns at once. The call ends with one "completion" event, { callId, result } or
  // { callId, error: { code, message } }, so a result never overtakes an event emitted before it.
  void startCall(int callId, const std::string& method, Value arguments);
  // Does nothing if the call has ended.
  void cancelCall(int callId);

 private:
  TaskQueue& getQueue(CommandQueue queue);
  void runCall(int callId, const Command& command, const Value& arguments, const Job& job);
  void completeCall(int callId, Property outcome);

  EngineContext context_;
  CommandTable commands_;
  std::mutex jobsMutex_;
  std::map<int, Job> jobsByCallId_;
  // Declared last, so that their threads are joined before anything above is destroyed.
  TaskQueue transportQueue_{1};
  TaskQueue queryQueue_{2};
  TaskQueue batchQueue_{3};
};

}  // namespace truetake
