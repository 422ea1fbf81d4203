// Installs react-native-audio-api's JSI bindings on Node's global object.
#include <audioapi/AudioAPIModuleInstaller.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>

#if defined(__APPLE__)
#include <malloc/malloc.h>
#elif defined(__GLIBC__)
#include <malloc.h>
#endif

#include "NodeApiRuntime.h"

using namespace audioapi;

// Runs the tasks of the library's worker threads on Node's event loop.
class EventLoopInvoker final : public react::CallInvoker {
 public:
  EventLoopInvoker(napi_env env, jsi::Runtime &runtime) : runtime_(runtime) {
    napi_value name;
    napi_create_string_utf8(env, "EventLoopInvoker", NAPI_AUTO_LENGTH, &name);
    napi_create_threadsafe_function(env, nullptr, nullptr, name, 0, 1, nullptr, nullptr, &runtime,
                                    runTask, &taskQueue_);
    napi_unref_threadsafe_function(env, taskQueue_);
  }

  void invokeSync(react::CallFunc &&task) override { task(runtime_); }

  void invokeAsync(react::CallFunc &&task) noexcept override {
    auto *queuedTask = new react::CallFunc(std::move(task));
    napi_call_threadsafe_function(taskQueue_, queuedTask, napi_tsfn_nonblocking);
  }

 private:
  static void runTask(napi_env env, napi_value, void *runtime, void *queuedTask) {
    const std::unique_ptr<react::CallFunc> task(static_cast<react::CallFunc *>(queuedTask));
    // `env` is null while Node drains the queue at exit.
    if (env != nullptr) (*task)(*static_cast<jsi::Runtime *>(runtime));
  }

  jsi::Runtime &runtime_;
  napi_threadsafe_function taskQueue_;
};

// renderFrames(left: ArrayBuffer, right: ArrayBuffer, startIndex: number, endIndex: number)
static jsi::Value renderFrames(jsi::Runtime &runtime, const jsi::Value &,
                               const jsi::Value *arguments, size_t) {
  if (IOSAudioPlayer::current == nullptr) throw std::logic_error("No AudioContext is open");
  const auto startIndex = static_cast<size_t>(arguments[2].asNumber());
  const auto endIndex = static_cast<size_t>(arguments[3].asNumber());
  float *channels[2];
  for (size_t channel : {0, 1}) {
    auto buffer = arguments[channel].asObject(runtime).getArrayBuffer(runtime);
    if (endIndex * sizeof(float) > buffer.size(runtime)) {
      throw std::out_of_range("endIndex " + std::to_string(endIndex) + " exceeds the buffer");
    }
    channels[channel] = reinterpret_cast<float *>(buffer.data(runtime));
  }
  for (size_t index = startIndex; index + RENDER_QUANTUM_SIZE <= endIndex;
       index += RENDER_QUANTUM_SIZE) {
    const auto &quantum = IOSAudioPlayer::current->renderQuantum();
    for (size_t channel : {0, 1}) {
      std::copy_n(quantum[channel].begin(), RENDER_QUANTUM_SIZE, channels[channel] + index);
    }
  }
  return jsi::Value::undefined();
}

static jsi::Value getAllocatedBytes(jsi::Runtime &, const jsi::Value &, const jsi::Value *,
                                    size_t) {
#if defined(__APPLE__)
  return static_cast<double>(mstats().bytes_used);
#elif defined(__GLIBC__) && __GLIBC_MINOR__ >= 33
  const auto usage = mallinfo2();
  return static_cast<double>(usage.uordblks + usage.hblkhd);
#else
  throw std::logic_error("getAllocatedBytes requires macOS or glibc 2.33");
#endif
}

NAPI_MODULE_INIT() {
  // Never deleted, because the library's threads use it until the process exits.
  auto *runtime = new jsi::NodeApiRuntime(env);
  auto invoker = std::make_shared<EventLoopInvoker>(env, *runtime);
  auto eventRegistry = std::make_shared<AudioEventHandlerRegistry>(runtime, invoker);
  AudioAPIModuleInstaller::injectJSIBindings(runtime, invoker, eventRegistry);

  auto addon = runtime->convertToJsi(exports).getObject(*runtime);
  runtime->defineFunction(addon, "renderFrames", renderFrames);
  runtime->defineFunction(addon, "getAllocatedBytes", getAllocatedBytes);
  return exports;
}
