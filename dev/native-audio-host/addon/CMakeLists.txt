# Compiles react-native-audio-api's C++ into a Node addon that decodes WAV and FLAC.
cmake_minimum_required(VERSION 3.18)
project(audio_host C CXX)
set(CMAKE_CXX_STANDARD 20)

set(LIBRARY_DIR ${NODE_MODULES_DIR}/react-native-audio-api/common/cpp)
set(REACT_COMMON_DIR ${NODE_MODULES_DIR}/react-native/ReactCommon)

file(GLOB_RECURSE LIBRARY_SOURCES ${LIBRARY_DIR}/audioapi/*.cpp ${LIBRARY_DIR}/audioapi/*.c)
list(FILTER LIBRARY_SOURCES EXCLUDE REGEX "/audioapi/(external|libs/ffmpeg|libs/miniaudio/decoders)/")

# These define macros or static names that collide in a unity build.
set(STANDALONE_SOURCES
  ${LIBRARY_DIR}/audioapi/utils/MiniaudioImplementation.cpp
  ${LIBRARY_DIR}/audioapi/libs/pffft/pffft.c
  ${LIBRARY_DIR}/audioapi/dsp/r8brain/fft/pffft_double.c
  ${REACT_COMMON_DIR}/jsi/jsi/jsi.cpp
  addon.cpp
  NodeApiRuntime.cpp)
set_source_files_properties(${STANDALONE_SOURCES} PROPERTIES SKIP_UNITY_BUILD_INCLUSION ON)

add_library(audio_host MODULE ${STANDALONE_SOURCES} ${LIBRARY_SOURCES})
set_target_properties(audio_host PROPERTIES
  PREFIX "" SUFFIX ".node" UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 32)
target_include_directories(audio_host PRIVATE
  include
  ${LIBRARY_DIR}
  ${LIBRARY_DIR}/audioapi/external/include_ffmpeg
  ${NODE_MODULES_DIR}/node-api-headers/include
  ${REACT_COMMON_DIR}
  ${REACT_COMMON_DIR}/callinvoker
  ${REACT_COMMON_DIR}/jsi)
target_compile_definitions(audio_host PRIVATE
  NDEBUG
  MA_NO_LIBOPUS=1
  MA_NO_LIBVORBIS=1
  RN_AUDIO_API_ENABLE_WORKLETS=1
  RN_AUDIO_API_FFMPEG_DISABLED=1
  RN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1)
target_compile_options(audio_host PRIVATE -O2 -w
  "$<$<COMPILE_LANGUAGE:CXX>:SHELL:-include standardHeaders.h>")

if(CMAKE_SYSTEM_PROCESSOR STREQUAL "x86_64")
  target_compile_definitions(audio_host PRIVATE HAVE_X86_SSE2=1)
endif()
if(APPLE)
  # The node executable supplies the Node-API symbols at load time.
  target_link_options(audio_host PRIVATE "SHELL:-undefined dynamic_lookup")
endif()
