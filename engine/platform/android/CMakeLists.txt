# libtruetake.so: the core, the TurboModules and the Android platform.
# android/app/src/main/jni/CMakeLists.txt adds this directory after React Native has defined its targets.

# Also in a debug app: unoptimised, the engine cannot tune or export at a usable speed.
add_compile_options(-O3)

include(../../core.cmake)
find_package(oboe REQUIRED CONFIG)

file(GLOB PHONE_SOURCES CONFIGURE_DEPENDS
  ${ENGINE_DIRECTORY}/bindings/turbo-module/*.cpp
  ${ENGINE_DIRECTORY}/platform/android/*.cpp
  ${ENGINE_DIRECTORY}/platform/phone/*.cpp)
add_library(truetake SHARED ${PHONE_SOURCES})
target_include_directories(truetake PRIVATE
  ${ENGINE_DIRECTORY}/bindings/turbo-module ${ENGINE_DIRECTORY}/platform/phone)
target_link_libraries(truetake PRIVATE
  truetake_core ReactAndroid::jsi ReactAndroid::reactnative fbjni::fbjni oboe::oboe mediandk)
# Google Play requires 16 KB pages.
target_link_options(truetake PRIVATE -Wl,-z,max-page-size=16384)
