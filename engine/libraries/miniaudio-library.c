#define MINIAUDIO_IMPLEMENTATION
#include "miniaudio-library.h"
