// The constructors are defined here because they need Property to be a complete type.
#include "support/value.h"

namespace truetake {

Value::Value() = default;
Value::Value(std::nullptr_t) {}
Value::Value(bool boolean) : data_(boolean) {}
Value::Value(double number) : data_(number) {}
Value::Value(const char* text) : data_(std::string(text)) {}
Value::Value(std::string text) : data_(std::move(text)) {}
Value::Value(Array array) : data_(std::move(array)) {}
Value::Value(Object object) : data_(std::move(object)) {}
Value::Value(Bytes bytes) : data_(std::move(bytes)) {}

}  // namespace truetake
