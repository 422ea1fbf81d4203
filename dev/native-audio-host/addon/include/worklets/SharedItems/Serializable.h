// Stands in for react-native-worklets. A worklet stays in the runtime that defined it.
#pragma once

#include <jsi/jsi.h>

namespace worklets {

namespace jsi = facebook::jsi;

struct SerializableWorklet {
  jsi::Value callback;

  jsi::Value toJSValue(jsi::Runtime &runtime) { return jsi::Value(runtime, callback); }
};

template <typename Serializable>
std::shared_ptr<Serializable> extractSerializableOrThrow(jsi::Runtime &runtime,
                                                         const jsi::Value &value) {
  return std::make_shared<Serializable>(Serializable{jsi::Value(runtime, value)});
}

}  // namespace worklets
