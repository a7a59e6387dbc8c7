// Carries an exception from a callback past the C library that called it, which cannot be unwound.
#pragma once

#include <cstddef>
#include <exception>

namespace truetake {

class DeferredException {
 public:
  // Returns the result of `callback`, or 0 or nullptr if it throws.
  template <typename Function>
  auto runCallback(const Function& callback) noexcept -> decltype(callback()) {
    try {
      return callback();
    } catch (...) {
      if (!exception_) exception_ = std::current_exception();
      return {};
    }
  }

  void rethrowIfCaught() const {
    if (exception_) std::rethrow_exception(exception_);
  }

 private:
  std::exception_ptr exception_;
};

}  // namespace truetake
