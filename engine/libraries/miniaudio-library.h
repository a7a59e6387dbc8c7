// miniaudio with only the parts that the engine uses.
#pragma once

#define MA_NO_ENCODING
#define MA_NO_ENGINE
#define MA_NO_GENERATION
#define MA_NO_NODE_GRAPH
#define MA_NO_RESOURCE_MANAGER

#ifdef TRUETAKE_MINIAUDIO_DEVICE
#define MA_NO_JACK
#define MA_NO_NULL
#else
#define MA_NO_DEVICE_IO
#define MA_NO_THREADING
#endif

#include <audioapi/libs/miniaudio/miniaudio.h>
