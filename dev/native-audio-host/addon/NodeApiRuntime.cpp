#include "NodeApiRuntime.h"

namespace facebook::jsi {

using Self = NodeApiRuntime;

constexpr size_t kMaxArgumentCount = 8;

template <typename Owner>
static void deleteHint(napi_env, void *, void *hint) {
  delete static_cast<Owner *>(hint);
}

struct Self::Text final : PointerValue {
  explicit Text(std::string text) : text(std::move(text)) {}
  void invalidate() noexcept override { delete this; }

  std::string text;
};

struct Self::Reference final : PointerValue {
  Reference(Self &runtime, napi_value handle)
      : runtime(runtime), reference(runtime.callNode<napi_ref>(napi_create_reference, handle, 1)) {}

  void invalidate() noexcept override {
    std::scoped_lock lock(runtime.releasedMutex_);
    runtime.releasedReferences_.push_back(reference);
    delete this;
  }

  Self &runtime;
  napi_ref reference;
};

struct Self::BoundFunction {
  Self &runtime;
  HostFunctionType function;
};

NodeApiRuntime::NodeApiRuntime(napi_env env)
    : env_(env),
      proxyConstructor_(global().getPropertyAsFunction(*this, "Proxy")),
      proxyHandler_(createProxyHandler()) {}

// Conversion

void Self::checkStatus(napi_status status) {
  if (status != napi_ok) throw JSINativeException("Node-API status " + std::to_string(status));
}
const std::string &Self::getText(const PointerValue *pointer) {
  return static_cast<const Text *>(pointer)->text;
}
const std::string &Self::getText(const Pointer &pointer) {
  return getText(getPointerValue(pointer));
}
napi_value Self::getHandle(const PointerValue *pointer) const {
  return callNode(napi_get_reference_value, static_cast<const Reference *>(pointer)->reference);
}
napi_value Self::getHandle(const Object &object) const {
  return getHandle(getPointerValue(object));
}
Object Self::wrapHandle(napi_value handle) { return make<Object>(new Reference(*this, handle)); }

Value Self::convertToJsi(napi_value handle) {
  const auto type = callNode<napi_valuetype>(napi_typeof, handle);
  if (type == napi_number) return callNode<double>(napi_get_value_double, handle);
  if (type == napi_boolean) return callNode<bool>(napi_get_value_bool, handle);
  if (type == napi_object || type == napi_function) return wrapHandle(handle);
  if (type == napi_string) {
    std::string text(callNode<size_t>(napi_get_value_string_utf8, handle, nullptr, 0), '\0');
    callNode<size_t>(napi_get_value_string_utf8, handle, text.data(), text.size() + 1);
    return make<String>(new Text(std::move(text)));
  }
  return type == napi_null ? Value::null() : Value::undefined();
}

napi_value Self::convertToNode(const Value &value) {
  if (value.isNumber()) return callNode(napi_create_double, value.getNumber());
  if (value.isBool()) return callNode(napi_get_boolean, value.getBool());
  if (value.isObject()) return getHandle(getPointerValue(value));
  if (value.isString()) {
    const auto &text = getText(getPointerValue(value));
    return callNode(napi_create_string_utf8, text.data(), text.size());
  }
  return callNode(value.isNull() ? napi_get_null : napi_get_undefined);
}

std::vector<napi_value> Self::convertToNode(const Value *values, size_t count) {
  std::vector<napi_value> handles(count);
  for (size_t index = 0; index < count; ++index) handles[index] = convertToNode(values[index]);
  return handles;
}

void Self::deleteReleasedReferences() {
  std::scoped_lock lock(releasedMutex_);
  for (auto reference : releasedReferences_) napi_delete_reference(env_, reference);
  releasedReferences_.clear();
}

// Strings and property names

Self::PointerValue *Self::cloneString(const PointerValue *text) { return new Text(getText(text)); }
Self::PointerValue *Self::clonePropNameID(const PointerValue *name) { return cloneString(name); }
String Self::createStringFromAscii(const char *text, size_t length) {
  return make<String>(new Text(std::string(text, length)));
}
String Self::createStringFromUtf8(const uint8_t *text, size_t length) {
  return make<String>(new Text(std::string(text, text + length)));
}
PropNameID Self::createPropNameIDFromAscii(const char *text, size_t length) {
  return make<PropNameID>(new Text(std::string(text, length)));
}
PropNameID Self::createPropNameIDFromUtf8(const uint8_t *text, size_t length) {
  return make<PropNameID>(new Text(std::string(text, text + length)));
}
PropNameID Self::createPropNameIDFromString(const String &text) {
  return make<PropNameID>(new Text(getText(text)));
}
std::string Self::utf8(const String &text) { return getText(text); }
std::string Self::utf8(const PropNameID &name) { return getText(name); }
bool Self::compare(const PropNameID &left, const PropNameID &right) {
  return getText(left) == getText(right);
}
bool Self::strictEquals(const String &left, const String &right) const {
  return getText(left) == getText(right);
}

// Objects

Object Self::global() { return wrapHandle(callNode(napi_get_global)); }
Object Self::createObject() { return wrapHandle(callNode(napi_create_object)); }
Self::PointerValue *Self::cloneObject(const PointerValue *object) {
  return new Reference(*this, getHandle(object));
}
bool Self::strictEquals(const Object &left, const Object &right) const {
  return callNode<bool>(napi_strict_equals, getHandle(left), getHandle(right));
}
bool Self::instanceOf(const Object &object, const Function &constructor) {
  return callNode<bool>(napi_instanceof, getHandle(object), getHandle(constructor));
}
Value Self::getProperty(const Object &object, const PropNameID &name) {
  return convertToJsi(callNode(napi_get_named_property, getHandle(object), getText(name).c_str()));
}
Value Self::getProperty(const Object &object, const String &name) {
  return getProperty(object, createPropNameIDFromString(name));
}
bool Self::hasProperty(const Object &object, const PropNameID &name) {
  return callNode<bool>(napi_has_named_property, getHandle(object), getText(name).c_str());
}
bool Self::hasProperty(const Object &object, const String &name) {
  return hasProperty(object, createPropNameIDFromString(name));
}
void Self::setPropertyValue(const Object &object, const PropNameID &name, const Value &value) {
  const char *key = getText(name).c_str();
  checkStatus(napi_set_named_property(env_, getHandle(object), key, convertToNode(value)));
}
void Self::setPropertyValue(const Object &object, const String &name, const Value &value) {
  setPropertyValue(object, createPropNameIDFromString(name), value);
}
Array Self::getPropertyNames(const Object &object) {
  return wrapHandle(callNode(napi_get_property_names, getHandle(object))).getArray(*this);
}

// Host objects: a Proxy and its target, each of which shares ownership of the C++ object.

Object Self::createObject(std::shared_ptr<HostObject> hostObject) {
  using Owner = std::shared_ptr<HostObject>;
  auto target = createObject();
  auto proxy = proxyConstructor_.callAsConstructor(*this, target, proxyHandler_).getObject(*this);
  for (auto handle : {getHandle(target), getHandle(proxy)}) {
    auto *owner = new Owner(hostObject);
    checkStatus(napi_wrap(env_, handle, owner, deleteHint<Owner>, owner, nullptr));
  }
  return proxy;
}
std::shared_ptr<HostObject> Self::getHostObject(const Object &object) {
  void *owner = callNode<void *>(napi_unwrap, getHandle(object));
  return *static_cast<std::shared_ptr<HostObject> *>(owner);
}
bool Self::isHostObject(const Object &object) const {
  void *owner = nullptr;
  return napi_unwrap(env_, getHandle(object), &owner) == napi_ok;
}

Object Self::createProxyHandler() {
  // The arguments of each trap are the target, the key and, for `set`, the value.
  auto readProperty = [this](Runtime &, const Value &, const Value *arguments, size_t) {
    if (!arguments[1].isString()) return Value::undefined();
    const auto name = createPropNameIDFromString(arguments[1].getString(*this));
    return getHostObject(arguments[0].getObject(*this))->get(*this, name);
  };
  auto writeProperty = [this](Runtime &, const Value &, const Value *arguments, size_t) {
    const auto name = createPropNameIDFromString(arguments[1].asString(*this));
    getHostObject(arguments[0].getObject(*this))->set(*this, name, arguments[2]);
    return Value(true);
  };
  auto handler = createObject();
  defineFunction(handler, "get", readProperty);
  defineFunction(handler, "set", writeProperty);
  defineFunction(handler, "has", [readProperty](auto &&...arguments) {
    return Value(!readProperty(arguments...).isUndefined());
  });
  return handler;
}

// Arrays and array buffers

bool Self::isArray(const Object &object) const {
  return callNode<bool>(napi_is_array, getHandle(object));
}
Array Self::createArray(size_t length) {
  return wrapHandle(callNode(napi_create_array_with_length, length)).getArray(*this);
}
size_t Self::size(const Array &array) {
  return callNode<uint32_t>(napi_get_array_length, getHandle(array));
}
Value Self::getValueAtIndex(const Array &array, size_t index) {
  return convertToJsi(callNode(napi_get_element, getHandle(array), index));
}
void Self::setValueAtIndexImpl(const Array &array, size_t index, const Value &value) {
  checkStatus(napi_set_element(env_, getHandle(array), index, convertToNode(value)));
}
bool Self::isArrayBuffer(const Object &object) const {
  return callNode<bool>(napi_is_arraybuffer, getHandle(object));
}
ArrayBuffer Self::createArrayBuffer(std::shared_ptr<MutableBuffer> buffer) {
  using Owner = std::shared_ptr<MutableBuffer>;
  auto handle = callNode(napi_create_external_arraybuffer, buffer->data(), buffer->size(),
                         deleteHint<Owner>, new Owner(buffer));
  return wrapHandle(handle).getArrayBuffer(*this);
}
size_t Self::size(const ArrayBuffer &buffer) {
  return callNode<size_t>(napi_get_arraybuffer_info, getHandle(buffer), nullptr);
}
uint8_t *Self::data(const ArrayBuffer &buffer) {
  void *bytes = nullptr;
  callNode<size_t>(napi_get_arraybuffer_info, getHandle(buffer), &bytes);
  return static_cast<uint8_t *>(bytes);
}

// Functions

bool Self::isFunction(const Object &object) const {
  return callNode<napi_valuetype>(napi_typeof, getHandle(object)) == napi_function;
}
Function Self::createFunctionFromHostFunction(const PropNameID &name, unsigned,
                                              HostFunctionType function) {
  auto *bound = new BoundFunction{*this, std::move(function)};
  const auto &text = getText(name);
  auto handle = callNode(napi_create_function, text.data(), text.size(), invokeHostFunction, bound);
  checkStatus(napi_add_finalizer(env_, handle, bound, deleteHint<BoundFunction>, bound, nullptr));
  return wrapHandle(handle).getFunction(*this);
}
void Self::defineFunction(const Object &owner, const char *name, HostFunctionType function) {
  const auto key = PropNameID::forAscii(*this, name);
  owner.setProperty(*this, key, createFunctionFromHostFunction(key, 0, std::move(function)));
}
Value Self::call(const Function &function, const Value &receiver, const Value *arguments,
                 size_t count) {
  return convertToJsi(callNode(napi_call_function, convertToNode(receiver), getHandle(function),
                               count, convertToNode(arguments, count).data()));
}
Value Self::callAsConstructor(const Function &constructor, const Value *arguments, size_t count) {
  return convertToJsi(callNode(napi_new_instance, getHandle(constructor), count,
                               convertToNode(arguments, count).data()));
}

napi_value Self::invokeHostFunction(napi_env env, napi_callback_info info) {
  size_t count = kMaxArgumentCount;
  napi_value handles[kMaxArgumentCount];
  napi_value receiver;
  void *bound;
  napi_get_cb_info(env, info, &count, handles, &receiver, &bound);
  count = std::min(count, kMaxArgumentCount);
  auto &[runtime, function] = *static_cast<BoundFunction *>(bound);
  try {
    runtime.deleteReleasedReferences();
    Value values[kMaxArgumentCount];
    for (size_t index = 0; index < count; ++index) {
      values[index] = runtime.convertToJsi(handles[index]);
    }
    return runtime.convertToNode(function(runtime, runtime.convertToJsi(receiver), values, count));
  } catch (const std::exception &error) {
    // A pending JavaScript exception takes precedence.
    napi_throw_error(env, nullptr, error.what());
    return nullptr;
  }
}

}  // namespace facebook::jsi
