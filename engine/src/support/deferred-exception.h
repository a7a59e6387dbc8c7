// Carries an exception from a callback past the C library that called it, which cannot be unwound.
#pragma once

#include <cstddef>
#include <exception>

namespace truetake {

class DeferredException {
 public:
  // Returns the byte count that transferBytes returns, or 0 if it throws.
  template <typename Function>
  size_t runTransfer(const Function& transferBytes) noexcept {
    try {
      return transferBytes();
    } catch (...) {
      if (!exception_) exception_ = std::current_exception();
      return 0;
    }
  }

  void rethrowIfCaught() const {
    if (exception_) std::rethrow_exception(exception_);
  }

 private:
  std::exception_ptr exception_;
};

}  // namespace truetake
