// Data parallelism inside one engine call.
#pragma once

#include <cstddef>
#include <functional>

namespace truetake {

// The number of cores, at most 4: a phone's further cores are slow, and each thread needs buffers.
int getDefaultThreadCount();

// Calls runTask(taskIndex, threadIndex) for every taskIndex below taskCount, starting them in increasing
// order on up to threadCount threads, the caller's included. Rethrows the first exception once all
// running tasks have returned.
void runInParallel(size_t taskCount, int threadCount, const std::function<void(size_t, int)>& runTask);

}  // namespace truetake
