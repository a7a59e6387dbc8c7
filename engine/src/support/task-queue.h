// A first-in, first-out queue served by its own threads. With one thread, tasks run in order.
#pragma once

#include <condition_variable>
#include <deque>
#include <functional>
#include <mutex>
#include <thread>
#include <vector>

namespace truetake {

class TaskQueue {
 public:
  explicit TaskQueue(int threadCount);
  // Runs the remaining tasks, then joins the threads.
  ~TaskQueue();

  // `task` must not throw.
  void enqueueTask(std::function<void()> task);

 private:
  void runTasks();

  std::mutex mutex_;
  std::condition_variable condition_;
  std::deque<std::function<void()>> tasks_;
  bool isClosed_ = false;
  std::vector<std::thread> threads_;
};

}  // namespace truetake
