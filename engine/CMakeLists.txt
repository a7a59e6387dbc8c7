# The development build: the core, the host platform and the Node-API addon.
cmake_minimum_required(VERSION 3.18)
project(truetake_engine C CXX)

option(TRUETAKE_WARNINGS_AS_ERRORS "Fail the build on a compiler warning" OFF)
set(TRUETAKE_SANITIZERS "" CACHE STRING "Value for -fsanitize, such as address,undefined")

if(TRUETAKE_SANITIZERS)
  add_compile_options(-fsanitize=${TRUETAKE_SANITIZERS} -fno-sanitize-recover=all -fno-omit-frame-pointer -g1 -O1)
  add_link_options(-fsanitize=${TRUETAKE_SANITIZERS})
endif()
add_compile_options(-Wall -Wextra -Wshadow $<$<BOOL:${TRUETAKE_WARNINGS_AS_ERRORS}>:-Werror>)

include(core.cmake)
include(platform/host/host.cmake)

# Parsing the standard library once halves the first build.
target_precompile_headers(truetake_core PRIVATE
  <algorithm> <atomic> <cmath> <condition_variable> <filesystem> <functional> <map> <memory> <mutex>
  <optional> <span> <sstream> <string> <thread> <variant> <vector>)
target_precompile_headers(truetake_host REUSE_FROM truetake_core)

add_library(truetake_addon MODULE bindings/node/addon.cpp bindings/node/node-values.cpp)
target_include_directories(truetake_addon SYSTEM PRIVATE
  ${NODE_MODULES_DIRECTORY}/node-addon-api ${NODE_MODULES_DIRECTORY}/node-api-headers/include)
target_compile_definitions(truetake_addon PRIVATE
  NAPI_VERSION=8 NAPI_CPP_EXCEPTIONS NODE_ADDON_API_CPP_EXCEPTIONS_ALL)
target_link_libraries(truetake_addon PRIVATE truetake_host)
set_target_properties(truetake_addon PROPERTIES
  OUTPUT_NAME truetake PREFIX "" SUFFIX .node CXX_VISIBILITY_PRESET hidden)
if(APPLE)
  # Node provides the Node-API symbols when it loads the addon.
  target_link_options(truetake_addon PRIVATE -undefined dynamic_lookup)
endif()
