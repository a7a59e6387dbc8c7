// The median of a list of values.
#pragma once

#include <algorithm>
#include <vector>

namespace truetake {

// `values` must not be empty. Of an even count, the result is the upper of the two middle values.
template <typename Number>
Number computeMedian(std::vector<Number> values) {
  const auto middle = values.begin() + std::ssize(values) / 2;
  std::nth_element(values.begin(), middle, values.end());
  return *middle;
}

}  // namespace truetake
