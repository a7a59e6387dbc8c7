#include "engine.h"

#include "support/engine-error.h"

namespace truetake {
namespace {

Property createErrorOutcome(const EngineError& error) {
  return {"error", Value::Object{{"code", getErrorCodeName(error.getCode())}, {"message", error.what()}}};
}

}  // namespace

Engine::Engine(Platform platform, EventSink emitEvent)
    : context_(std::move(platform), std::move(emitEvent)), commands_(context_.platform.commands) {
  addAnalysisCommands(commands_, context_);
  addArchiveCommands(commands_, context_);
  addCodecCommands(commands_, context_);
  addDemoCommands(commands_, context_);
  addMixCommands(commands_, context_);
  addTransportCommands(commands_, context_);
  addTuningCommands(commands_, context_);
}

Engine::~Engine() {
  const std::lock_guard lock(jobsMutex_);
  for (const auto& [callId, job] : jobsByCallId_) job.cancel();
}

void Engine::startCall(int callId, const std::string& method, Value arguments) {
  const auto entry = commands_.find(method);
  if (entry == commands_.end()) {
    const EngineError error(ErrorCode::InvalidArgument, "method \"", method,
                            "\" is not in the command table");
    return completeCall(callId, createErrorOutcome(error));
  }

  const Job job([this, callId, method](double fraction) {
    context_.emitEvent("progress",
                       Value::Object{{"callId", callId}, {"method", method}, {"fraction", fraction}});
  });
  {
    const std::lock_guard lock(jobsMutex_);
    jobsByCallId_.emplace(callId, job);
  }
  const Command& command = entry->second;
  getQueue(command.queue).enqueueTask([this, callId, &command, arguments = std::move(arguments), job] {
    runCall(callId, command, arguments, job);
  });
}

void Engine::cancelCall(int callId) {
  const std::lock_guard lock(jobsMutex_);
  const auto entry = jobsByCallId_.find(callId);
  if (entry != jobsByCallId_.end()) entry->second.cancel();
}

TaskQueue& Engine::getQueue(CommandQueue queue) {
  if (queue == CommandQueue::Transport) return transportQueue_;
  return queue == CommandQueue::Query ? queryQueue_ : batchQueue_;
}

void Engine::runCall(int callId, const Command& command, const Value& arguments, const Job& job) {
  Property outcome;
  try {
    job.throwIfCancelled();
    outcome.value = command.run(Argument(arguments, "arguments"), job);
    outcome.name = "result";
  } catch (const std::exception&) {
    outcome = createErrorOutcome(convertCurrentException());
  }
  completeCall(callId, std::move(outcome));
}

void Engine::completeCall(int callId, Property outcome) {
  {
    const std::lock_guard lock(jobsMutex_);
    jobsByCallId_.erase(callId);
  }
  Value::Object payload = {{"callId", callId}};
  payload.push_back(std::move(outcome));
  context_.emitEvent("completion", std::move(payload));
}

}  // namespace truetake
