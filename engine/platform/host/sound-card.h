// The development machine's default playback and capture devices, through miniaudio.
#pragma once

#include <memory>

#include "device/audio-device.h"

namespace truetake {

// The methods are as in AudioDevice.
class SoundCard {
 public:
  virtual ~SoundCard() = default;
  virtual StreamRates openStreams(bool hasInput) = 0;
  virtual void startStreams(StreamCallback& callback) = 0;
  virtual void closeStreams() = 0;
};

// Returns null if the machine has no playback device.
std::unique_ptr<SoundCard> findSoundCard();

}  // namespace truetake
