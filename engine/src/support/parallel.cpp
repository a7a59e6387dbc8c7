#include "support/parallel.h"

#include <algorithm>
#include <atomic>
#include <exception>
#include <mutex>
#include <thread>
#include <vector>

namespace truetake {

int getDefaultThreadCount() {
  return std::clamp(static_cast<int>(std::thread::hardware_concurrency()), 1, 4);
}

void runInParallel(size_t taskCount, int threadCount, const std::function<void(size_t, int)>& runTask) {
  std::atomic<size_t> nextTaskIndex = 0;
  std::mutex errorMutex;
  std::exception_ptr firstError;

  const auto runTasks = [&](int threadIndex) {
    try {
      for (size_t index = nextTaskIndex++; index < taskCount; index = nextTaskIndex++)
        runTask(index, threadIndex);
    } catch (...) {
      nextTaskIndex = taskCount;
      const std::lock_guard lock(errorMutex);
      if (!firstError) firstError = std::current_exception();
    }
  };

  std::vector<std::thread> threads;
  const size_t usefulThreadCount = std::min(taskCount, static_cast<size_t>(threadCount));
  for (size_t index = 1; index < usefulThreadCount; ++index)
    threads.emplace_back(runTasks, static_cast<int>(index));
  runTasks(0);
  for (std::thread& thread : threads) thread.join();
  if (firstError) std::rethrow_exception(firstError);
}

}  // namespace truetake
