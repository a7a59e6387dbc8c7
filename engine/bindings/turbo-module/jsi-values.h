// Converts between JSI values and the engine's Value, on the JavaScript thread.
#pragma once

#include <jsi/jsi.h>

#include "support/value.h"

namespace truetake {

namespace jsi = facebook::jsi;

Value convertFromJsi(jsi::Runtime& runtime, const jsi::Value& value);
jsi::Value convertToJsi(jsi::Runtime& runtime, const Value& value);

}  // namespace truetake
