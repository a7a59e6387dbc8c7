// Analysis, stage 1: the pitches that each frame could have.
#pragma once

#include <array>
#include <vector>

#include "codec/pcm-reader.h"
#include "support/job.h"

namespace truetake {

constexpr size_t kMaxCandidateCount = 6;

struct PitchCandidate {
  float cents;
  // About 1 for the fundamental of an exactly periodic frame, and about 0 for noise.
  float score;
};

struct CandidateFrame {
  float levelDb;
  size_t candidateCount;
  // Best first. The unused ones have a score of 0.
  std::array<PitchCandidate, kMaxCandidateCount> candidates;
};

// Sung vowels pass this score, also at 10 dB SNR. Breaths, consonants and handling noise do not.
inline bool isClearlyPeriodic(const CandidateFrame& frame) {
  constexpr float kMinScore = 0.8f;
  return frame.candidates[0].score > kMinScore;
}

std::vector<CandidateFrame> findPitchCandidates(const PcmReader& take, int threadCount, const Job& job);

}  // namespace truetake
