// Converts between Node-API values and the engine's Value.
#pragma once

#include <napi.h>

#include "support/value.h"

namespace truetake {

Value convertFromNode(const Napi::Value& value);
Napi::Value convertToNode(Napi::Env environment, const Value& value);

}  // namespace truetake
