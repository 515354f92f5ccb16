#!/bin/sh
# Runs clang-format and clang-tidy on the C++ in the given paths, or on all of it.
set -eu

[ $# -gt 0 ] || set -- modules dev
files=$(git ls-files --cached --others --exclude-standard -- "$@" | grep -E '\.(cpp|hpp|h)$')

echo "$files" | xargs clang-format-19 --dry-run --Werror

# Nitro's headers include each other as if they were in one directory.
mkdir -p build/lint/NitroModules
find node_modules/react-native-nitro-modules/cpp -name '*.hpp' -exec cp {} build/lint/NitroModules \;

# The JNI sources need the JDK's and fbjni's headers.
echo "$files" | grep '\.cpp$' | grep -v /android/ |
  xargs -P "$(getconf _NPROCESSORS_ONLN)" -I {} clang-tidy-19 --quiet {} -- \
    -std=c++20 -Wall -Wextra -Wno-missing-field-initializers -fno-caret-diagnostics \
    -DNAPI_CPP_EXCEPTIONS \
    -I modules/audio-engine/cpp \
    -isystem modules/audio-engine/nitrogen/generated/shared/c++ \
    -isystem build/lint \
    -isystem node_modules/react-native/ReactCommon/jsi \
    -isystem node_modules/node-addon-api \
    -isystem node_modules/node-api-headers/include
