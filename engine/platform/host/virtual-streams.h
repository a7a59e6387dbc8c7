// The running streams of the virtual device. As on a phone, output and input each have their own thread.
#pragma once

#include <thread>

#include "callback-scheduler.h"
#include "codec/wav-writer.h"
#include "virtual-microphone.h"

namespace truetake {

class VirtualStreams {
 public:
  // Starts a stream for each rate that is not 0.
  VirtualStreams(VirtualSettings settings, StreamRates rates, double clockLimitMs, StreamCallback& callback);
  ~VirtualStreams();

  VirtualClock& getClock() { return clock_; }
  void injectGap(StreamDirection direction, double durationMs);
  void addStatusFields(Value::Object& status) const;

 private:
  void runOutput();
  void runInput();

  const VirtualSettings settings_;
  StreamCallback& callback_;
  VirtualClock clock_;
  std::unique_ptr<CallbackScheduler> outputScheduler_;
  std::unique_ptr<CallbackScheduler> inputScheduler_;
  std::optional<WavWriter> outputCapture_;
  std::optional<VirtualMicrophone> microphone_;
  std::vector<std::thread> threads_;
};

}  // namespace truetake
