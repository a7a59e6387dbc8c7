// miniz with only the parts that the engine uses.
#pragma once

#define MINIZ_NO_STDIO
#define MINIZ_NO_TIME
#define MINIZ_NO_ZLIB_APIS
#define MINIZ_NO_ZLIB_COMPATIBLE_NAMES
// src/archive/zip-file.cpp supplies mz_crc32.
#define USE_EXTERNAL_MZCRC

#include <miniz.h>
