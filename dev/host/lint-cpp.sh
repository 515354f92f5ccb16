#!/bin/sh
# Runs clang-format and clang-tidy on the C++ in the given directories, or on all of it.
set -eu

[ $# -gt 0 ] || set -- modules dev
files=$(git grep --untracked --files-with-matches '' -- "$@" | grep -E '\.(cpp|hpp|h)$')

echo "$files" | xargs clang-format-19 --dry-run --Werror

mkdir -p build
lint_directory=$(mktemp -d build/lint.XXXXXX)
trap 'rm -r "$lint_directory"' EXIT

# Nitro's headers include each other as if they were in one directory.
mkdir "$lint_directory/NitroModules"
find node_modules/react-native-nitro-modules/cpp -name '*.hpp' \
  -exec cp {} "$lint_directory/NitroModules" \;

# Most of clang-tidy's time goes to system headers, so each directory is checked as one file. The
# JNI sources are left out, because they need the JDK's and fbjni's headers.
for file in $(echo "$files" | grep '\.cpp$' | grep -v /android/); do
  case $file in
    *Fuzzer.cpp) group=$file ;; # Each fuzzer defines the same entry point.
    *) group=$(dirname "$file") ;;
  esac
  echo "#include \"$file\"" >>"$lint_directory/$(echo "$group" | tr / -).cpp"
done

printf '%s\n' "$lint_directory"/*.cpp |
  xargs -P "$(getconf _NPROCESSORS_ONLN)" -I {} clang-tidy-19 --quiet {} -- \
    -std=c++20 -Wall -Wextra -Wno-missing-field-initializers -fno-caret-diagnostics \
    -DNAPI_CPP_EXCEPTIONS \
    -I . \
    -I modules/audio-engine/cpp \
    -isystem modules/audio-engine/nitrogen/generated/shared/c++ \
    -isystem "$lint_directory" \
    -isystem node_modules/react-native/ReactCommon/jsi \
    -isystem node_modules/node-addon-api \
    -isystem node_modules/node-api-headers/include
