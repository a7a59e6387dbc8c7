#include "recording/gap-filler.h"

#include <algorithm>

#include "dsp/median.h"

namespace truetake {
namespace {

// Silence inserted by mistake is a click in the voice, whereas TakeAligner makes up for a missed gap.
constexpr double kMinGapMs = 8;
// Twice the median deviation bounds uniform jitter, and nine in ten late values of normal jitter.
constexpr double kJitterMultiple = 2;
// Held frames are not yet on disk, so this stays well below the 500 ms that a crash may lose.
constexpr double kConfirmationMs = 200;
constexpr size_t kConfirmationRecordCount = 4;

}  // namespace

void GapFiller::readFrames(std::vector<float>& frames) {
  while (auto record = input_.readRecord()) {
    record->startFrame += lostFrameCount_;
    heldRecords_.push_back(*record);
    if (isLate(*record)) {
      if (!isGapConfirmed()) continue;
      insertGap(frames);
    }
    flushFrames(frames);
  }
}

void GapFiller::flushFrames(std::vector<float>& frames) {
  while (!heldRecords_.empty()) releaseOldestRecord(frames);
}

bool GapFiller::isLate(const CallbackRecord& record) const {
  const double latenessMs = clock_.measureLatenessMs(record);
  const double thresholdMs = std::max(kMinGapMs, kJitterMultiple * clock_.getJitterMs());
  return latenessMs > thresholdMs && latenessMs < kMaxPlausibleDelayMs;
}

bool GapFiller::isGapConfirmed() const {
  // Measured in time and not in frames, because a delayed device catches up in a burst of late callbacks.
  const double heldMs =
      static_cast<double>(heldRecords_.back().timeNs - heldRecords_.front().timeNs) / kNsPerMs;
  return heldRecords_.size() >= kConfirmationRecordCount && heldMs >= kConfirmationMs;
}

void GapFiller::insertGap(std::vector<float>& frames) {
  std::vector<double> latenessesMs;
  for (const CallbackRecord& record : heldRecords_) latenessesMs.push_back(clock_.measureLatenessMs(record));
  const double gapMs = computeMedian(latenessesMs);
  // Records that were late by jitter alone precede the gap.
  for (size_t index = 0; latenessesMs[index] < gapMs / 2; ++index) releaseOldestRecord(frames);

  const int64_t gapFrameCount = convertMsToFrames(gapMs, input_.getSampleRate());
  for (CallbackRecord& record : heldRecords_) record.startFrame += gapFrameCount;
  lostFrameCount_ += gapFrameCount;
}

void GapFiller::releaseOldestRecord(std::vector<float>& frames) {
  const CallbackRecord record = heldRecords_.front();
  heldRecords_.pop_front();
  clock_.addRecord(record);

  // Any frames between the previous record and this one stay zero.
  frames.resize(frames.size() + static_cast<size_t>(record.getEndFrame() - appendedFrameCount_));
  input_.readFrames(record, frames.data() + frames.size() - record.frameCount);
  appendedFrameCount_ = record.getEndFrame();
}

}  // namespace truetake
