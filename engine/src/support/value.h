// A JavaScript value that can cross threads: the arguments, results and events of the command table.
#pragma once

#include <cstdint>
#include <string>
#include <string_view>
#include <type_traits>
#include <utility>
#include <variant>
#include <vector>

namespace truetake {

struct Property;

class Value {
 public:
  using Array = std::vector<Value>;
  using Object = std::vector<Property>;
  // A Uint8Array. It occurs in results and events only.
  using Bytes = std::vector<uint8_t>;

  Value();
  Value(std::nullptr_t);
  Value(bool boolean);
  Value(double number);
  Value(const char* text);
  Value(std::string text);
  Value(Array array);
  Value(Object object);
  Value(Bytes bytes);

  template <typename Number, typename = std::enable_if_t<std::is_arithmetic_v<Number>>>
  Value(Number number);

  bool isNull() const { return std::holds_alternative<std::monostate>(data_); }

  // Returns the content if it is a `Type`, and nullptr otherwise.
  template <typename Type>
  const Type* getIf() const {
    return std::get_if<Type>(&data_);
  }

 private:
  std::variant<std::monostate, bool, double, std::string, Array, Object, Bytes> data_;
};

struct Property {
  std::string name;
  Value value;
};

// Clang needs the complete Property to compile any constructor of Value.
template <typename Number, typename>
Value::Value(Number number) : Value(static_cast<double>(number)) {}

}  // namespace truetake
