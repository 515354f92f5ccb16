#!/bin/sh
# Compiles HybridDspEngine against its generated spec and Nitro's headers.
set -eu

module=modules/audio-engine
include_directory=build/nitro-include

# CocoaPods and Gradle both flatten Nitro's headers into one directory.
mkdir -p $include_directory/NitroModules
find node_modules/react-native-nitro-modules/cpp -name '*.hpp' \
  -exec cp {} $include_directory/NitroModules \;

c++ -std=c++20 -fsyntax-only -Wall -Wextra -Werror -I $module/cpp \
  -isystem $module/nitrogen/generated/shared/c++ -isystem $include_directory \
  -isystem node_modules/react-native/ReactCommon/jsi $module/cpp/nitro/*.cpp
