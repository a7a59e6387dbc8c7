#include "host-device.h"

namespace truetake {

void addHostDevice(Platform&, bool) {}

}  // namespace truetake
