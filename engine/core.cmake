# Defines truetake_core, the portable engine. The development and Android builds include this file;
# TruetakeEngine.podspec states the same sources and flags for iOS.
set(ENGINE_DIRECTORY ${CMAKE_CURRENT_LIST_DIR})
get_filename_component(NODE_MODULES_DIRECTORY ${ENGINE_DIRECTORY}/../node_modules ABSOLUTE)
find_package(Threads REQUIRED)

# Third-party sources have their own target, so that their warnings are not errors.
file(GLOB LIBRARY_SOURCES CONFIGURE_DEPENDS ${ENGINE_DIRECTORY}/libraries/*.c)
add_library(truetake_libraries STATIC ${LIBRARY_SOURCES})
target_include_directories(truetake_libraries SYSTEM PUBLIC
  ${ENGINE_DIRECTORY}/libraries
  ${NODE_MODULES_DIRECTORY}/react-native-audio-api/common/cpp
  ${NODE_MODULES_DIRECTORY}/miniz.c)
# Without fused multiply-add, x86-64 and ARM compute identical samples. The two -fno flags change no
# result; they let GCC vectorise the loops that Clang does.
target_compile_options(truetake_libraries PUBLIC -ffp-contract=off -fno-math-errno -fno-trapping-math PRIVATE -w)
target_compile_definitions(truetake_libraries PUBLIC _FILE_OFFSET_BITS=64)

file(GLOB_RECURSE CORE_SOURCES CONFIGURE_DEPENDS ${ENGINE_DIRECTORY}/src/*.cpp)
add_library(truetake_core STATIC ${CORE_SOURCES})
target_include_directories(truetake_core PUBLIC ${ENGINE_DIRECTORY}/src)
target_compile_features(truetake_core PUBLIC cxx_std_20)
target_link_libraries(truetake_core PUBLIC truetake_libraries Threads::Threads)
# r8brain converts its FFT buffers between double and float in place.
set_source_files_properties(${ENGINE_DIRECTORY}/src/dsp/resampler.cpp PROPERTIES COMPILE_OPTIONS -fno-strict-aliasing)

set_target_properties(truetake_libraries truetake_core PROPERTIES
  POSITION_INDEPENDENT_CODE ON C_VISIBILITY_PRESET hidden CXX_VISIBILITY_PRESET hidden)
