#include "incoming-files-module.h"

#include <ReactCommon/CxxTurboModuleUtils.h>
#include <ReactCommon/TurboModule.h>

#include <memory>
#include <mutex>
#include <utility>

#include "jsi-values.h"

namespace truetake {
namespace {

using facebook::react::CallInvoker;
using facebook::react::TurboModule;

constexpr char kModuleName[] = "TruetakeIncomingFiles";

class IncomingFilesModule;

// Guards the two variables below.
std::mutex queueMutex;
Value::Array queuedFiles;
IncomingFilesModule* newestModule = nullptr;

class IncomingFilesModule final : public TurboModule {
 public:
  explicit IncomingFilesModule(std::shared_ptr<CallInvoker> invoker)
      : TurboModule(kModuleName, std::move(invoker)) {
    methodMap_["takeFiles"] = {0, takeFiles};
    const std::lock_guard lock(queueMutex);
    newestModule = this;
  }

  ~IncomingFilesModule() override {
    const std::lock_guard lock(queueMutex);
    if (newestModule == this) newestModule = nullptr;
  }

  void emitFileEvent() { emitDeviceEvent("TruetakeIncomingFile"); }

 private:
  static jsi::Value takeFiles(jsi::Runtime& runtime, TurboModule&, const jsi::Value*, size_t) {
    std::unique_lock lock(queueMutex);
    const Value files = std::exchange(queuedFiles, {});
    lock.unlock();
    return convertToJsi(runtime, files);
  }
};

}  // namespace

void registerIncomingFilesModule() {
  facebook::react::registerCxxModuleToGlobalModuleMap(kModuleName, [](std::shared_ptr<CallInvoker> invoker) {
    return std::make_shared<IncomingFilesModule>(std::move(invoker));
  });
}

void addIncomingFile(const std::string& uri, const std::string& name) {
  const std::lock_guard lock(queueMutex);
  queuedFiles.push_back(Value::Object{{"uri", uri}, {"name", name.empty() ? Value() : Value(name)}});
  if (newestModule) newestModule->emitFileEvent();
}

}  // namespace truetake
