// Why a playback or a recording ended.
#pragma once

#include <array>
#include <cstddef>

namespace truetake {

enum class EndReason {
  // It has not ended.
  None,
  Stopped,
  Ended,
  DurationLimit,
  Background,
  Interruption,
  RouteChange,
  DeviceReset,
  InputStalled,
  NoSpace,
  WriteFailed,
  ReadFailed,
};

// Returns the reason as JavaScript sees it.
inline const char* getEndReasonName(EndReason reason) {
  constexpr std::array kNames = {"none",         "stopped",      "ended",       "durationLimit",
                                 "background",   "interruption", "routeChange", "deviceReset",
                                 "inputStalled", "noSpace",      "writeFailed", "readFailed"};
  static_assert(kNames.size() == static_cast<size_t>(EndReason::ReadFailed) + 1);
  return kNames[static_cast<size_t>(reason)];
}

}  // namespace truetake
