// A queue between one writing thread and one reading thread. Only the constructor allocates; nothing locks.
#pragma once

#include <algorithm>
#include <atomic>
#include <cstdint>
#include <optional>
#include <vector>

namespace truetake {

template <typename Element>
class RingBuffer {
 public:
  explicit RingBuffer(int64_t capacity) : capacity_(capacity), elements_(static_cast<size_t>(capacity)) {}

  // Totals since construction.
  int64_t getWrittenCount() const { return writtenCount_; }
  int64_t getReadCount() const { return readCount_; }

  int64_t getReadableCount() const { return writtenCount_ - readCount_; }
  int64_t getWritableCount() const { return capacity_ - getReadableCount(); }

  // Writing thread. `count` must not exceed getWritableCount().
  void writeElements(const Element* source, int64_t count) {
    const int64_t index = writtenCount_ % capacity_;
    const int64_t countBeforeWrap = std::min(count, capacity_ - index);
    std::copy_n(source, countBeforeWrap, elements_.data() + index);
    std::copy_n(source + countBeforeWrap, count - countBeforeWrap, elements_.data());
    writtenCount_ += count;
  }

  // Reading thread, like the two methods below. `count` must not exceed getReadableCount().
  void readElements(Element* destination, int64_t count) {
    const int64_t index = readCount_ % capacity_;
    const int64_t countBeforeWrap = std::min(count, capacity_ - index);
    std::copy_n(elements_.data() + index, countBeforeWrap, destination);
    std::copy_n(elements_.data(), count - countBeforeWrap, destination + countBeforeWrap);
    skipElements(count);
  }

  void skipElements(int64_t count) { readCount_ += count; }

  std::optional<Element> readElement() {
    if (getReadableCount() == 0) return std::nullopt;
    const Element element = elements_.data()[readCount_ % capacity_];
    skipElements(1);
    return element;
  }

 private:
  static_assert(std::atomic<int64_t>::is_always_lock_free);

  int64_t capacity_;
  std::vector<Element> elements_;
  std::atomic<int64_t> writtenCount_ = 0;
  std::atomic<int64_t> readCount_ = 0;
};

}  // namespace truetake
