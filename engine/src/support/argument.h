// Typed access to a command's arguments. A mismatch throws InvalidArgument naming the field and its value.
#pragma once

#include <string>
#include <vector>

#include "support/value.h"

namespace truetake {

class Argument {
 public:
  // `value` must outlive the Argument.
  Argument(const Value& value, std::string name) : value_(&value), name_(std::move(name)) {}

  // False for null, undefined, a missing field and a missing element.
  bool isPresent() const { return !value_->isNull(); }

  // A field of an object. Every field of an absent argument is absent.
  Argument operator[](const std::string& fieldName) const;
  // An element of an array, called `name` in error messages.
  Argument getElement(size_t index, const std::string& name) const;
  // All elements of an array. An absent argument has none.
  std::vector<Argument> getElements() const;

  bool getBoolean() const;
  double getNumber(double minimum, double maximum) const;
  double getOptionalNumber(double minimum, double maximum, double defaultValue) const;
  int getInteger(int minimum, int maximum) const;
  const std::string& getString() const;
  const std::string& getAbsolutePath() const;
  // Returns the index of the string in `choices`.
  size_t getChoiceIndex(const std::vector<std::string>& choices) const;

 private:
  [[noreturn]] void throwMismatch(const std::string& expected) const;

  const Value* value_;
  std::string name_;
};

}  // namespace truetake
