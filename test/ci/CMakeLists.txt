# The drivers of check-aarch64.js and check-turbo-module.js, over the core and the host platform.
cmake_minimum_required(VERSION 3.18)
project(truetake_checks C CXX)

include(../../engine/core.cmake)
include(../../engine/platform/host/host.cmake)
# In an executable, the linker also applies --wrap to shared libraries, which cannot see hidden wrappers.
set_target_properties(truetake_host PROPERTIES CXX_VISIBILITY_PRESET default)

add_executable(render-song render-song.cpp)
target_link_libraries(render-song PRIVATE truetake_host)

if(CMAKE_CROSSCOMPILING)
  return()
endif()

find_package(PkgConfig REQUIRED)
pkg_check_modules(JAVASCRIPTCORE REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)
set(REACT_COMMON ${NODE_MODULES_DIRECTORY}/react-native/ReactCommon)
set(JSC_RUNTIME ${NODE_MODULES_DIRECTORY}/@react-native-community/javascriptcore/common)

add_library(react_native STATIC
  ${JSC_RUNTIME}/JSCRuntime.cpp
  ${REACT_COMMON}/jsi/jsi/jsi.cpp
  ${REACT_COMMON}/react/nativemodule/core/ReactCommon/CxxTurboModuleUtils.cpp
  ${REACT_COMMON}/react/nativemodule/core/ReactCommon/TurboModule.cpp)
target_include_directories(react_native SYSTEM PUBLIC
  ${JSC_RUNTIME} ${REACT_COMMON} ${REACT_COMMON}/callinvoker ${REACT_COMMON}/jsi
  ${REACT_COMMON}/react/nativemodule/core)
target_compile_features(react_native PUBLIC cxx_std_20)
target_compile_options(react_native PRIVATE -w)
target_link_libraries(react_native PUBLIC PkgConfig::JAVASCRIPTCORE)

file(GLOB PHONE_SOURCES CONFIGURE_DEPENDS
  ${ENGINE_DIRECTORY}/bindings/turbo-module/*.cpp ${ENGINE_DIRECTORY}/platform/phone/*.cpp)
add_executable(run-scripts run-scripts.cpp ${PHONE_SOURCES})
target_include_directories(run-scripts PRIVATE ${ENGINE_DIRECTORY}/bindings/turbo-module)
target_compile_options(run-scripts PRIVATE -Wall -Wextra -Werror)
target_link_libraries(run-scripts PRIVATE react_native truetake_host)
