#include "support/argument.h"

#include <algorithm>
#include <cmath>

#include "support/engine-error.h"

namespace truetake {
namespace {

const Value kAbsent;

std::string describeValue(const Value& value) {
  if (const auto* boolean = value.getIf<bool>()) return *boolean ? "true" : "false";
  if (const auto* number = value.getIf<double>()) return joinText(*number);
  if (const auto* text = value.getIf<std::string>()) return joinText('"', *text, '"');
  if (value.getIf<Value::Array>()) return "an array";
  return value.isNull() ? "missing" : "an object";
}

}  // namespace

void Argument::throwMismatch(const std::string& expected) const {
  throw EngineError(ErrorCode::InvalidArgument, name_, " is ", describeValue(*value_), "; expected ",
                    expected);
}

Argument Argument::operator[](const std::string& fieldName) const {
  const std::string qualifiedName = name_ + "." + fieldName;
  if (!isPresent()) return {kAbsent, qualifiedName};
  const auto* object = value_->getIf<Value::Object>();
  if (!object) throwMismatch("an object");
  for (const Property& property : *object) {
    if (property.name == fieldName) return {property.value, qualifiedName};
  }
  return {kAbsent, qualifiedName};
}

Argument Argument::getElement(size_t index, const std::string& name) const {
  const auto* array = value_->getIf<Value::Array>();
  if (!array) throwMismatch("an array");
  return {index < array->size() ? (*array)[index] : kAbsent, name};
}

std::vector<Argument> Argument::getElements() const {
  if (!isPresent()) return {};
  const auto* array = value_->getIf<Value::Array>();
  if (!array) throwMismatch("an array");
  std::vector<Argument> elements;
  for (const Value& element : *array)
    elements.emplace_back(element, joinText(name_, '[', elements.size(), ']'));
  return elements;
}

bool Argument::getBoolean() const {
  const auto* boolean = value_->getIf<bool>();
  if (!boolean) throwMismatch("a boolean");
  return *boolean;
}

double Argument::getNumber(double minimum, double maximum) const {
  const auto* number = value_->getIf<double>();
  const bool isInRange = number && *number >= minimum && *number <= maximum;
  if (!isInRange) throwMismatch(joinText("a number from ", minimum, " to ", maximum));
  return *number;
}

double Argument::getOptionalNumber(double minimum, double maximum, double defaultValue) const {
  return isPresent() ? getNumber(minimum, maximum) : defaultValue;
}

int Argument::getInteger(int minimum, int maximum) const {
  const double number = getNumber(minimum, maximum);
  if (number != std::floor(number)) throwMismatch("an integer");
  return static_cast<int>(number);
}

const std::string& Argument::getString() const {
  const auto* text = value_->getIf<std::string>();
  if (!text) throwMismatch("a string");
  return *text;
}

const std::string& Argument::getAbsolutePath() const {
  const std::string& path = getString();
  if (!path.starts_with('/')) throwMismatch("an absolute path");
  return path;
}

size_t Argument::getChoiceIndex(const std::vector<std::string>& choices) const {
  const auto match = std::find(choices.begin(), choices.end(), getString());
  if (match != choices.end()) return static_cast<size_t>(match - choices.begin());
  std::string expected = "one of";
  for (const std::string& choice : choices) expected += " " + choice;
  throwMismatch(expected);
}

}  // namespace truetake
