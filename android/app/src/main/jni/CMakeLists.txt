cmake_minimum_required(VERSION 3.13)

# React Native loads the library by this name.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

# From another folder, since any .cpp file in this one would replace React Native's own OnLoad.cpp.
target_sources(${CMAKE_PROJECT_NAME} PRIVATE ../cpp/TimeZoneCache.cpp)
