#include "call-counters.h"

#include <pthread.h>

#include <cstddef>

namespace truetake {
namespace {

thread_local CallCounts threadCallCounts;

}  // namespace

CallCounts getThreadCallCounts() {
  return threadCallCounts;
}

#ifdef TRUETAKE_COUNT_CALLS
// host.cmake makes the linker send each call of X to __wrap_X. _Znwm is operator new, and _Znam is new[].
extern "C" {

void* __real_malloc(size_t byteCount);
void* __real__Znwm(size_t byteCount);
void* __real__Znam(size_t byteCount);
int __real_pthread_mutex_lock(pthread_mutex_t* mutex);

void* __wrap_malloc(size_t byteCount) {
  ++threadCallCounts.allocationCount;
  return __real_malloc(byteCount);
}

void* __wrap__Znwm(size_t byteCount) {
  ++threadCallCounts.allocationCount;
  return __real__Znwm(byteCount);
}

void* __wrap__Znam(size_t byteCount) {
  ++threadCallCounts.allocationCount;
  return __real__Znam(byteCount);
}

int __wrap_pthread_mutex_lock(pthread_mutex_t* mutex) {
  ++threadCallCounts.lockCount;
  return __real_pthread_mutex_lock(mutex);
}

}  // extern "C"
#endif

}  // namespace truetake
