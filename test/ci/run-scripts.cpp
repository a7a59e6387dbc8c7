// run-scripts SCRIPT...: runs each script on JavaScriptCore with the real TurboModules, until it calls
// finishScript(text), which prints the text. Each script gets a new runtime, as after a reload.
#include <JSCRuntime.h>
#include <ReactCommon/CxxTurboModuleUtils.h>

#include <condition_variable>
#include <deque>
#include <filesystem>
#include <fstream>
#include <iostream>

#include "engine-module.h"
#include "host-platform.h"
#include "incoming-files-module.h"

namespace jsi = facebook::jsi;
namespace react = facebook::react;
using namespace truetake;

// The main thread is the JavaScript thread.
class EventLoop final : public react::CallInvoker {
 public:
  void invokeAsync(react::CallFunc&& task) noexcept override {
    const std::lock_guard lock(mutex_);
    tasks_.push_back(std::move(task));
    condition_.notify_one();
  }

  void invokeSync(react::CallFunc&&) override { throw std::logic_error("a module waited for JavaScript"); }

  react::CallFunc waitForTask() {
    std::unique_lock lock(mutex_);
    condition_.wait(lock, [this] { return !tasks_.empty(); });
    react::CallFunc task = std::move(tasks_.front());
    tasks_.pop_front();
    return task;
  }

 private:
  std::mutex mutex_;
  std::condition_variable condition_;
  std::deque<react::CallFunc> tasks_;
};

using Texts = std::vector<std::string>;

static void defineGlobal(jsi::Runtime& runtime, const char* name,
                         std::function<jsi::Value(const Texts&)> body) {
  const auto callBody = [body](jsi::Runtime& caller, const jsi::Value&, const jsi::Value* values,
                               size_t count) {
    Texts texts;
    for (size_t index = 0; index < count; ++index)
      texts.push_back(values[index].asString(caller).utf8(caller));
    return body(texts);
  };
  const auto nameId = jsi::PropNameID::forAscii(runtime, name);
  runtime.global().setProperty(runtime, name,
                               jsi::Function::createFromHostFunction(runtime, nameId, 0, callBody));
}

static void runScript(const std::string& path) {
  const auto eventLoop = std::make_shared<EventLoop>();
  // Declared first, so that the modules and their threads outlive the runtime, as they can on a phone.
  std::vector<std::shared_ptr<react::TurboModule>> modules;
  const auto runtime = facebook::jsc::makeJSCRuntime();
  bool isFinished = false;

  defineGlobal(*runtime, "createTurboModule", [&](const Texts& texts) {
    modules.push_back(react::globalExportedCxxTurboModuleMap().at(texts[0])(eventLoop));
    return jsi::Object::createFromHostObject(*runtime, modules.back());
  });
  defineGlobal(*runtime, "addIncomingFile", [](const Texts& texts) {
    addIncomingFile(texts[0], texts[1]);
    return jsi::Value::undefined();
  });
  defineGlobal(*runtime, "finishScript", [&](const Texts& texts) {
    std::cout << texts[0] << '\n';
    isFinished = true;
    return jsi::Value::undefined();
  });

  std::ifstream file(path);
  const std::string source(std::istreambuf_iterator<char>(file), {});
  runtime->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(source), path);
  while (!isFinished) eventLoop->waitForTask()(*runtime);
}

int main(int argumentCount, char** arguments) {
  registerEngineModule([] {
    const Value options = Value::Object{{"cacheDirectory", std::filesystem::absolute("cache").string()}};
    return createHostPlatform(Argument(options, "options"));
  });
  registerIncomingFilesModule();
  for (int index = 1; index < argumentCount; ++index) runScript(arguments[index]);
}
