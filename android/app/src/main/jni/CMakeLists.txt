# Keep .cpp files out of this directory: any one of them would replace React Native's OnLoad.cpp.
cmake_minimum_required(VERSION 3.18)

# React Native loads the library of this name.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

add_subdirectory(../../../../../engine/platform/android engine)
