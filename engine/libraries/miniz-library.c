#include "miniz-library.h"

#include <miniz.c>
