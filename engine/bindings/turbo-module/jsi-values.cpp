#include "jsi-values.h"

#include <algorithm>

namespace truetake {
namespace {

Value::Array convertArrayFromJsi(jsi::Runtime& runtime, const jsi::Array& source) {
  Value::Array array;
  for (size_t index = 0; index < source.size(runtime); ++index)
    array.push_back(convertFromJsi(runtime, source.getValueAtIndex(runtime, index)));
  return array;
}

Value::Object convertObjectFromJsi(jsi::Runtime& runtime, const jsi::Object& source) {
  const jsi::Array names = source.getPropertyNames(runtime);
  Value::Object object;
  for (size_t index = 0; index < names.size(runtime); ++index) {
    const jsi::String name = names.getValueAtIndex(runtime, index).toString(runtime);
    object.push_back({name.utf8(runtime), convertFromJsi(runtime, source.getProperty(runtime, name))});
  }
  return object;
}

jsi::Object createUint8Array(jsi::Runtime& runtime, const Value::Bytes& bytes) {
  const jsi::Function constructor = runtime.global().getPropertyAsFunction(runtime, "Uint8Array");
  jsi::Object array =
      constructor.callAsConstructor(runtime, static_cast<double>(bytes.size())).asObject(runtime);
  const jsi::ArrayBuffer buffer = array.getPropertyAsObject(runtime, "buffer").getArrayBuffer(runtime);
  std::copy(bytes.begin(), bytes.end(), buffer.data(runtime));
  return array;
}

}  // namespace

Value convertFromJsi(jsi::Runtime& runtime, const jsi::Value& value) {
  if (value.isBool()) return value.getBool();
  if (value.isNumber()) return value.getNumber();
  if (value.isString()) return value.getString(runtime).utf8(runtime);
  if (!value.isObject()) return nullptr;
  const jsi::Object object = value.getObject(runtime);
  if (object.isArray(runtime)) return convertArrayFromJsi(runtime, object.getArray(runtime));
  return convertObjectFromJsi(runtime, object);
}

jsi::Value convertToJsi(jsi::Runtime& runtime, const Value& value) {
  if (const auto* boolean = value.getIf<bool>()) return *boolean;
  if (const auto* number = value.getIf<double>()) return *number;
  if (const auto* text = value.getIf<std::string>()) return jsi::String::createFromUtf8(runtime, *text);
  if (const auto* bytes = value.getIf<Value::Bytes>()) return createUint8Array(runtime, *bytes);
  if (const auto* array = value.getIf<Value::Array>()) {
    jsi::Array result(runtime, array->size());
    for (size_t index = 0; index < array->size(); ++index)
      result.setValueAtIndex(runtime, index, convertToJsi(runtime, (*array)[index]));
    return result;
  }
  if (const auto* object = value.getIf<Value::Object>()) {
    jsi::Object result(runtime);
    for (const Property& property : *object)
      result.setProperty(runtime, property.name.c_str(), convertToJsi(runtime, property.value));
    return result;
  }
  return jsi::Value::null();
}

}  // namespace truetake
