#include "codec/pcm-cache.h"

namespace truetake {

PcmCache::PcmCache(const std::string&, SystemCodec&) {}

std::shared_ptr<const PcmReader> PcmCache::openReader(const std::string& path, const Job&) {
  return std::make_shared<PcmReader>(path);
}

}  // namespace truetake
