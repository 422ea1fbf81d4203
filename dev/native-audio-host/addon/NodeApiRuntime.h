#pragma once

#include <jsi/jsi.h>
#include <node_api.h>

#include <vector>

namespace facebook::jsi {

// A JSI runtime on Node-API, limited to the operations that react-native-audio-api calls.
class NodeApiRuntime final : public Runtime {
 public:
  explicit NodeApiRuntime(napi_env env);

  Value convertToJsi(napi_value handle);
  void defineFunction(const Object &owner, const char *name, HostFunctionType function);

  Object global() override;
  std::string description() override { return "NodeApiRuntime"; }
  bool isInspectable() override { return false; }
  void setExternalMemoryPressure(const Object &, size_t) override {}

  PointerValue *cloneString(const PointerValue *) override;
  PointerValue *clonePropNameID(const PointerValue *) override;
  String createStringFromAscii(const char *, size_t) override;
  String createStringFromUtf8(const uint8_t *, size_t) override;
  PropNameID createPropNameIDFromAscii(const char *, size_t) override;
  PropNameID createPropNameIDFromUtf8(const uint8_t *, size_t) override;
  PropNameID createPropNameIDFromString(const String &) override;
  std::string utf8(const String &) override;
  std::string utf8(const PropNameID &) override;
  bool compare(const PropNameID &, const PropNameID &) override;
  bool strictEquals(const String &, const String &) const override;

  PointerValue *cloneObject(const PointerValue *) override;
  Object createObject() override;
  Object createObject(std::shared_ptr<HostObject>) override;
  std::shared_ptr<HostObject> getHostObject(const Object &) override;
  bool isHostObject(const Object &) const override;
  bool strictEquals(const Object &, const Object &) const override;
  bool instanceOf(const Object &, const Function &) override;
  Value getProperty(const Object &, const PropNameID &) override;
  Value getProperty(const Object &, const String &) override;
  bool hasProperty(const Object &, const PropNameID &) override;
  bool hasProperty(const Object &, const String &) override;
  void setPropertyValue(const Object &, const PropNameID &, const Value &) override;
  void setPropertyValue(const Object &, const String &, const Value &) override;
  Array getPropertyNames(const Object &) override;

  bool isArray(const Object &) const override;
  Array createArray(size_t) override;
  size_t size(const Array &) override;
  Value getValueAtIndex(const Array &, size_t) override;
  void setValueAtIndexImpl(const Array &, size_t, const Value &) override;

  bool isArrayBuffer(const Object &) const override;
  ArrayBuffer createArrayBuffer(std::shared_ptr<MutableBuffer>) override;
  size_t size(const ArrayBuffer &) override;
  uint8_t *data(const ArrayBuffer &) override;

  bool isFunction(const Object &) const override;
  Function createFunctionFromHostFunction(const PropNameID &, unsigned, HostFunctionType) override;
  Value call(const Function &, const Value &, const Value *, size_t) override;
  Value callAsConstructor(const Function &, const Value *, size_t) override;

#define UNSUPPORTED \
  override { throw JSINativeException(std::string("NodeApiRuntime lacks ") + __func__); }

  using Script = std::shared_ptr<const PreparedJavaScript>;
  Value evaluateJavaScript(const std::shared_ptr<const Buffer> &, const std::string &) UNSUPPORTED;
  Script prepareJavaScript(const std::shared_ptr<const Buffer> &, std::string) UNSUPPORTED;
  Value evaluatePreparedJavaScript(const Script &) UNSUPPORTED;
  void queueMicrotask(const Function &) UNSUPPORTED;
  bool drainMicrotasks(int) UNSUPPORTED;
  PointerValue *cloneSymbol(const PointerValue *) UNSUPPORTED;
  PropNameID createPropNameIDFromSymbol(const Symbol &) UNSUPPORTED;
  std::string symbolToString(const Symbol &) UNSUPPORTED;
  bool strictEquals(const Symbol &, const Symbol &) const UNSUPPORTED;
  PointerValue *cloneBigInt(const PointerValue *) UNSUPPORTED;
  BigInt createBigIntFromInt64(int64_t) UNSUPPORTED;
  BigInt createBigIntFromUint64(uint64_t) UNSUPPORTED;
  bool bigintIsInt64(const BigInt &) UNSUPPORTED;
  bool bigintIsUint64(const BigInt &) UNSUPPORTED;
  uint64_t truncate(const BigInt &) UNSUPPORTED;
  String bigintToString(const BigInt &, int) UNSUPPORTED;
  bool strictEquals(const BigInt &, const BigInt &) const UNSUPPORTED;
  bool isHostFunction(const Function &) const UNSUPPORTED;
  HostFunctionType &getHostFunction(const Function &) UNSUPPORTED;
  bool hasNativeState(const Object &) UNSUPPORTED;
  std::shared_ptr<NativeState> getNativeState(const Object &) UNSUPPORTED;
  void setNativeState(const Object &, std::shared_ptr<NativeState>) UNSUPPORTED;
  WeakObject createWeakObject(const Object &) UNSUPPORTED;
  Value lockWeakObject(const WeakObject &) UNSUPPORTED;

#undef UNSUPPORTED

 private:
  struct Text;
  struct Reference;
  struct BoundFunction;

  static void checkStatus(napi_status status);
  static const std::string &getText(const PointerValue *pointer);
  static const std::string &getText(const Pointer &pointer);
  static napi_value invokeHostFunction(napi_env env, napi_callback_info info);

  // Calls a Node-API function that returns its result through its last parameter.
  template <typename Result = napi_value, typename NodeFunction, typename... Arguments>
  Result callNode(NodeFunction function, Arguments... arguments) const {
    Result result{};
    checkStatus(function(env_, arguments..., &result));
    return result;
  }

  napi_value getHandle(const PointerValue *pointer) const;
  napi_value getHandle(const Object &object) const;
  Object wrapHandle(napi_value handle);
  napi_value convertToNode(const Value &value);
  std::vector<napi_value> convertToNode(const Value *values, size_t count);
  Object createProxyHandler();
  void deleteReleasedReferences();

  napi_env env_;
  // JSI releases values on any thread and in finalizers, where Node-API forbids deleting them.
  std::mutex releasedMutex_;
  std::vector<napi_ref> releasedReferences_;
  Function proxyConstructor_;
  Object proxyHandler_;
};

}  // namespace facebook::jsi
