// Owns a pointer from a C interface: UniqueHandle<AMediaCodec*, AMediaCodec_delete>.
#pragma once

#include <memory>
#include <type_traits>

namespace truetake {

template <typename Pointer, auto releaseHandle>
struct HandleDeleter {
  void operator()(Pointer handle) const { releaseHandle(handle); }
};

template <typename Pointer, auto releaseHandle>
using UniqueHandle = std::unique_ptr<std::remove_pointer_t<Pointer>, HandleDeleter<Pointer, releaseHandle>>;

}  // namespace truetake
