// What a song plays, in frames and linear gains, with its files open. Cheap to copy; threads can share one.
#pragma once

#include <memory>
#include <vector>

#include "codec/pcm-cache.h"
#include "dsp/frame-range.h"
#include "support/argument.h"

namespace truetake {

constexpr double kOutputCeilingDb = -1;
// Bounds every time argument, so that no frame arithmetic overflows. A song lasts at most 25 minutes.
constexpr double kMaxSongPositionMs = 24 * 3600 * 1000;

// Part of a take. It is heard from fadeIn.startFrame to fadeOut.endFrame, which are song frames.
struct MixSegment {
  std::shared_ptr<const PcmReader> reader;
  // The song frame at which the file's first frame would play.
  int64_t fileStartFrame = 0;
  FrameRange fadeIn;
  FrameRange fadeOut;
  // From 0 to 1: the correlation with the other side of a crossfade. 1 where there is no other side.
  float fadeInCorrelation = 1;
  float fadeOutCorrelation = 1;
  float leftGain = 1;
  float rightGain = 1;
};

// With only sampleRate set, it plays silence.
struct MixGraph {
  int sampleRate = 0;
  // The length of the mix from 0:00, with the reverb tail.
  int64_t frameCount = 0;
  // Null if the mix has no beat.
  std::shared_ptr<const PcmReader> beatReader = nullptr;
  float beatGain = 1;
  std::vector<MixSegment> segments = {};
  float vocalGain = 1;
  float reverbAmount = 0;
  // The vocal and its reverb are silent from this song frame on.
  int64_t vocalEndFrame = 0;
  // The limiter's ceiling, in dBTP.
  double ceilingDb = kOutputCeilingDb;
};

// Throws InvalidArgument for a rate that the mix cannot render.
int parseSongSampleRate(const Argument& sampleRate);

// Opens each path once, which decodes a compressed beat that is not in the cache. Throws InvalidArgument,
// also for a file whose sample rate is not the graph's.
MixGraph parseMixGraph(const Argument& graph, PcmCache& pcmCache, const Job& job);

}  // namespace truetake
