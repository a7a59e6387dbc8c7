#include "engine-module.h"

#include <ReactCommon/CxxTurboModuleUtils.h>
#include <ReactCommon/TurboModule.h>

#include "engine.h"
#include "jsi-values.h"

namespace truetake {
namespace {

using facebook::react::CallInvoker;
using facebook::react::TurboModule;

constexpr char kModuleName[] = "TruetakeEngine";

void checkArgumentCount(jsi::Runtime& runtime, size_t count, size_t expectedCount) {
  if (count == expectedCount) return;
  throw jsi::JSError(
      runtime, "argument count is " + std::to_string(count) + "; expected " + std::to_string(expectedCount));
}

// It holds no JavaScript value, so the engine's threads may outlive the runtime: on a reload ~Engine
// finalises a running take, and the call invoker drops the remaining events.
class EngineModule final : public TurboModule {
 public:
  EngineModule(std::shared_ptr<CallInvoker> invoker, Platform platform)
      : TurboModule(kModuleName, std::move(invoker)),
        engine_(std::move(platform), [this](const std::string& name, Value payload) {
          emitEngineEvent(name, std::move(payload));
        }) {
    methodMap_["startCall"] = {3, startCall};
    methodMap_["cancelCall"] = {1, cancelCall};
  }

 private:
  static jsi::Value startCall(jsi::Runtime& runtime, TurboModule& self, const jsi::Value* arguments,
                              size_t count) {
    checkArgumentCount(runtime, count, 3);
    const int callId = static_cast<int>(arguments[0].asNumber());
    const std::string method = arguments[1].asString(runtime).utf8(runtime);
    static_cast<EngineModule&>(self).engine_.startCall(callId, method, convertFromJsi(runtime, arguments[2]));
    return jsi::Value::undefined();
  }

  static jsi::Value cancelCall(jsi::Runtime& runtime, TurboModule& self, const jsi::Value* arguments,
                               size_t count) {
    checkArgumentCount(runtime, count, 1);
    static_cast<EngineModule&>(self).engine_.cancelCall(static_cast<int>(arguments[0].asNumber()));
    return jsi::Value::undefined();
  }

  // Called on any thread. The lambda runs later on the JavaScript thread.
  void emitEngineEvent(const std::string& name, Value payload) {
    emitDeviceEvent("TruetakeEngineEvent", [name, payload = std::move(payload)](
                                               jsi::Runtime& runtime, std::vector<jsi::Value>& arguments) {
      arguments.emplace_back(jsi::String::createFromUtf8(runtime, name));
      arguments.push_back(convertToJsi(runtime, payload));
    });
  }

  Engine engine_;
};

}  // namespace

void registerEngineModule(std::function<Platform()> createPlatform) {
  facebook::react::registerCxxModuleToGlobalModuleMap(
      kModuleName, [createPlatform](std::shared_ptr<CallInvoker> invoker) {
        return std::make_shared<EngineModule>(std::move(invoker), createPlatform());
      });
}

}  // namespace truetake
