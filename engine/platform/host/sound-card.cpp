#include "sound-card.h"

#include <filesystem>
#include <optional>
#include <vector>

#include "dsp/units.h"
#include "miniaudio-library.h"
#include "support/engine-error.h"
#include "virtual-clock.h"

namespace truetake {
namespace {

// Twice miniaudio's default, because a browser and a bundler share the machine.
constexpr ma_uint32 kPeriodMs = 20;

void throwIfFailed(ma_result result, const char* operation) {
  if (result == MA_SUCCESS) return;
  throw EngineError(ErrorCode::DeviceUnavailable, operation, ": ", ma_result_description(result));
}

int64_t convertFramesToNs(ma_uint32 frameCount, const ma_device& device) {
  return std::llround(convertFramesToMs(frameCount, static_cast<int>(device.sampleRate)) * kNsPerMs);
}

// Audio thread. miniaudio has no timestamps, so they are estimated from its buffer sizes.
void runCallback(ma_device* device, void* output, const void* input, ma_uint32 frameCount) {
  auto& callback = *static_cast<StreamCallback*>(device->pUserData);
  if (device->type == ma_device_type_playback) {
    const ma_uint32 queuedFrameCount =
        device->playback.internalPeriodSizeInFrames * (device->playback.internalPeriods - 1);
    callback.renderOutput(static_cast<float*>(output), static_cast<int>(frameCount),
                          getUptimeNs() + convertFramesToNs(queuedFrameCount, *device));
  } else {
    callback.captureInput(static_cast<const float*>(input), static_cast<int>(frameCount),
                          getUptimeNs() - convertFramesToNs(frameCount, *device));
  }
}

// One direction at the hardware's own rate: miniaudio's duplex mode slips, and its resampler distorts.
class MiniaudioStream {
 public:
  MiniaudioStream(ma_context& context, ma_device_type type) {
    ma_device_config config = ma_device_config_init(type);
    config.playback.format = ma_format_f32;
    config.playback.channels = kOutputChannelCount;
    config.capture.format = ma_format_f32;
    config.capture.channels = 1;
    config.periodSizeInMilliseconds = kPeriodMs;
    config.noFixedSizedCallback = MA_TRUE;
    config.dataCallback = runCallback;
    throwIfFailed(ma_device_init(&context, &config, &device_), "ma_device_init");
  }
  MiniaudioStream(const MiniaudioStream&) = delete;
  ~MiniaudioStream() { ma_device_uninit(&device_); }

  int getSampleRate() const { return static_cast<int>(device_.sampleRate); }

  void startStream(StreamCallback& callback) {
    device_.pUserData = &callback;
    throwIfFailed(ma_device_start(&device_), "ma_device_start");
  }

 private:
  ma_device device_;
};

class MiniaudioSoundCard final : public SoundCard {
 public:
  MiniaudioSoundCard() {
    std::vector<ma_backend> backends = {ma_backend_coreaudio, ma_backend_pulseaudio};
    // Without a card, ALSA lists a null device and prints errors.
    if (std::filesystem::exists("/proc/asound/card0")) backends.push_back(ma_backend_alsa);
    hasContext_ = ma_context_init(backends.data(), static_cast<ma_uint32>(backends.size()), nullptr,
                                  &context_) == MA_SUCCESS;
  }

  ~MiniaudioSoundCard() override {
    closeStreams();
    if (hasContext_) ma_context_uninit(&context_);
  }

  bool hasPlaybackDevice() {
    ma_uint32 deviceCount = 0;
    if (hasContext_) ma_context_get_devices(&context_, nullptr, &deviceCount, nullptr, nullptr);
    return deviceCount > 0;
  }

  StreamRates openStreams(bool hasInput) override {
    output_.emplace(context_, ma_device_type_playback);
    if (hasInput) input_.emplace(context_, ma_device_type_capture);
    return {output_->getSampleRate(), input_ ? input_->getSampleRate() : 0};
  }

  void startStreams(StreamCallback& callback) override {
    if (input_) input_->startStream(callback);
    output_->startStream(callback);
  }

  void closeStreams() override {
    input_.reset();
    output_.reset();
  }

 private:
  ma_context context_;
  bool hasContext_;
  std::optional<MiniaudioStream> output_;
  std::optional<MiniaudioStream> input_;
};

}  // namespace

std::unique_ptr<SoundCard> findSoundCard() {
  auto soundCard = std::make_unique<MiniaudioSoundCard>();
  if (!soundCard->hasPlaybackDevice()) return nullptr;
  return soundCard;
}

}  // namespace truetake
