// The Node-API binding: new NativeEngine(options, listener) with startCall, cancelCall and close.
#include <napi.h>

#include <memory>

#include "engine.h"
#include "host-platform.h"
#include "node-values.h"

namespace truetake {
namespace {

EventSink createEventSink(Napi::ThreadSafeFunction threadSafeListener) {
  return [threadSafeListener](const std::string& name, Value payload) {
    threadSafeListener.NonBlockingCall(
        [name, payload = std::move(payload)](Napi::Env environment, Napi::Function listener) {
          listener.Call({Napi::String::New(environment, name), convertToNode(environment, payload)});
        });
  };
}

class NativeEngine : public Napi::ObjectWrap<NativeEngine> {
 public:
  static Napi::Function defineClass(Napi::Env environment) {
    return DefineClass(environment, "NativeEngine",
                       {InstanceMethod<&NativeEngine::startCall>("startCall"),
                        InstanceMethod<&NativeEngine::cancelCall>("cancelCall"),
                        InstanceMethod<&NativeEngine::close>("close")});
  }

  // The engine keeps the process alive until close().
  explicit NativeEngine(const Napi::CallbackInfo& info) : ObjectWrap(info) {
    Platform platform = createHostPlatform(Argument(convertFromNode(info[0]), "options"));
    listener_ = Napi::ThreadSafeFunction::New(info.Env(), info[1].As<Napi::Function>(), "NativeEngine", 0, 1);
    engine_ = std::make_unique<Engine>(std::move(platform), createEventSink(listener_));
  }

 private:
  void startCall(const Napi::CallbackInfo& info) {
    if (!engine_) throw Napi::Error::New(info.Env(), "startCall was called after close");
    engine_->startCall(info[0].ToNumber(), info[1].ToString(), convertFromNode(info[2]));
  }

  void cancelCall(const Napi::CallbackInfo& info) {
    if (engine_) engine_->cancelCall(info[0].ToNumber());
  }

  void close(const Napi::CallbackInfo&) {
    if (!engine_) return;
    engine_.reset();
    listener_.Release();
  }

  Napi::ThreadSafeFunction listener_;
  std::unique_ptr<Engine> engine_;
};

Napi::Object initializeAddon(Napi::Env environment, Napi::Object exports) {
  exports.Set("NativeEngine", NativeEngine::defineClass(environment));
  return exports;
}

}  // namespace
}  // namespace truetake

using truetake::initializeAddon;
NODE_API_MODULE(truetake, initializeAddon)
