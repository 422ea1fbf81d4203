// Stands in for react-native-worklets. A job runs inline, because the JS thread also renders.
#pragma once

#include <jsi/jsi.h>

namespace worklets {

namespace jsi = facebook::jsi;

class WorkletRuntime {
 public:
  explicit WorkletRuntime(jsi::Runtime &runtime) : runtime_(runtime) {}

  jsi::Runtime &getJSIRuntime() const { return runtime_; }

  jsi::Value runSync(const std::function<jsi::Value(jsi::Runtime &)> &job) const {
    return job(runtime_);
  }

 private:
  jsi::Runtime &runtime_;
};

inline std::shared_ptr<WorkletRuntime> extractWorkletRuntime(jsi::Runtime &runtime,
                                                             const jsi::Value &) {
  return std::make_shared<WorkletRuntime>(runtime);
}

}  // namespace worklets
