#define MINIAUDIO_IMPLEMENTATION
// The default 16-bit output would clip a loud MP3, whose decoded peaks exceed full scale.
#define MA_DR_MP3_FLOAT_OUTPUT
// Without this, silence in an 8-bit file is decoded with a DC offset.
#define MA_DR_WAV_LIBSNDFILE_COMPAT
#include "miniaudio-library.h"

#include "mp3-packet-decoder.h"

struct Mp3PacketDecoder {
  ma_dr_mp3dec state;
};

Mp3PacketDecoder* createMp3PacketDecoder(void) {
  Mp3PacketDecoder* decoder = malloc(sizeof *decoder);
  if (decoder) ma_dr_mp3dec_init(&decoder->state);
  return decoder;
}

void destroyMp3PacketDecoder(Mp3PacketDecoder* decoder) {
  free(decoder);
}

int decodeMp3Packet(Mp3PacketDecoder* decoder, const uint8_t* packet, int byteCount, float* frames) {
  ma_dr_mp3dec_frame_info info;
  return ma_dr_mp3dec_decode_frame(&decoder->state, packet, byteCount, frames, &info);
}
