cmake_minimum_required(VERSION 3.22)
project(TunefinchHost LANGUAGES CXX)

set(root_directory ${CMAKE_CURRENT_SOURCE_DIR}/../..)
# GCC does not inline an exported function of a shared library.
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
add_subdirectory(${root_directory}/modules/audio-engine/cpp engine)
# lint-cpp.sh cannot report an unused constant, because it includes the sources like headers.
target_compile_options(tunefinch_engine PRIVATE
  $<$<CXX_COMPILER_ID:GNU>:-Werror=unused-const-variable=1>)

add_library(engine_addon MODULE binding/Addon.cpp binding/JsConversions.cpp)
set_target_properties(engine_addon PROPERTIES PREFIX "" SUFFIX ".node")
target_link_libraries(engine_addon PRIVATE tunefinch_engine)
target_include_directories(engine_addon SYSTEM PRIVATE
  ${root_directory}/node_modules/node-addon-api
  ${root_directory}/node_modules/node-api-headers/include)
# Without the last two definitions, Node aborts on an exception other than Napi::Error, and on a
# callback that arrives during shutdown.
target_compile_definitions(engine_addon PRIVATE
  NAPI_CPP_EXCEPTIONS NODE_ADDON_API_CPP_EXCEPTIONS_ALL NODE_API_SWALLOW_UNTHROWABLE_EXCEPTIONS)
# The linker may keep the binding's copy of an inline function, so it is optimized too.
target_compile_options(engine_addon PRIVATE -O2 -Wall -Wextra)
if(APPLE)
  # Node supplies the Node-API symbols when it loads the addon.
  target_link_options(engine_addon PRIVATE LINKER:-undefined,dynamic_lookup)
endif()

add_executable(stage_benchmark EXCLUDE_FROM_ALL ../bench/engine/StageBenchmark.cpp)
target_link_libraries(stage_benchmark PRIVATE tunefinch_engine)
target_compile_options(stage_benchmark PRIVATE -O2 -Wall -Wextra)
