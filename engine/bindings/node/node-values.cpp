#include "node-values.h"

#include <algorithm>

namespace truetake {

Value convertFromNode(const Napi::Value& value) {
  if (value.IsBoolean()) return value.As<Napi::Boolean>().Value();
  if (value.IsNumber()) return value.As<Napi::Number>().DoubleValue();
  if (value.IsString()) return value.As<Napi::String>().Utf8Value();
  if (value.IsArray()) {
    const auto source = value.As<Napi::Array>();
    Value::Array array;
    for (uint32_t index = 0; index < source.Length(); ++index)
      array.push_back(convertFromNode(source.Get(index)));
    return array;
  }
  if (value.IsObject()) {
    const auto source = value.As<Napi::Object>();
    const Napi::Array names = source.GetPropertyNames();
    Value::Object object;
    for (uint32_t index = 0; index < names.Length(); ++index) {
      const std::string name = names.Get(index).ToString();
      object.push_back({name, convertFromNode(source.Get(name))});
    }
    return object;
  }
  return nullptr;
}

Napi::Value convertToNode(Napi::Env environment, const Value& value) {
  if (const auto* boolean = value.getIf<bool>()) return Napi::Boolean::New(environment, *boolean);
  if (const auto* number = value.getIf<double>()) return Napi::Number::New(environment, *number);
  if (const auto* text = value.getIf<std::string>()) return Napi::String::New(environment, *text);
  if (const auto* bytes = value.getIf<Value::Bytes>()) {
    auto result = Napi::Uint8Array::New(environment, bytes->size());
    std::copy(bytes->begin(), bytes->end(), result.Data());
    return result;
  }
  if (const auto* array = value.getIf<Value::Array>()) {
    auto result = Napi::Array::New(environment, array->size());
    for (uint32_t index = 0; index < array->size(); ++index)
      result.Set(index, convertToNode(environment, (*array)[index]));
    return result;
  }
  if (const auto* object = value.getIf<Value::Object>()) {
    auto result = Napi::Object::New(environment);
    for (const Property& property : *object)
      result.Set(property.name, convertToNode(environment, property.value));
    return result;
  }
  return environment.Null();
}

}  // namespace truetake
