// miniaudio's decoder for single MP3 packets. miniaudio declares its types only together with its
// implementation, so miniaudio-library.c defines these functions.
#pragma once

#include <stdint.h>

#ifdef __cplusplus
extern "C" {
#endif

typedef struct Mp3PacketDecoder Mp3PacketDecoder;

// Returns NULL if there is no memory.
Mp3PacketDecoder* createMp3PacketDecoder(void);
void destroyMp3PacketDecoder(Mp3PacketDecoder* decoder);

// Writes interleaved frames and returns their number, or 0 if the packet is damaged or refers to data in
// packets that `decoder` has not seen.
int decodeMp3Packet(Mp3PacketDecoder* decoder, const uint8_t* packet, int byteCount, float* frames);

#ifdef __cplusplus
}
#endif
