#!/bin/sh
# Runs every C++ test under ASan and UBSan, then the threading tests under TSan.
set -eu

job_count=$(getconf _NPROCESSORS_ONLN)
source_directory=modules/audio-engine/cpp/tests

cmake -S $source_directory -B build/tests-asan -DSANITIZERS=address,undefined
cmake --build build/tests-asan --parallel "$job_count"
ctest --test-dir build/tests-asan --parallel "$job_count" --output-on-failure

cmake -S $source_directory -B build/tests-tsan -DSANITIZERS=thread
cmake --build build/tests-tsan --parallel "$job_count" --target threading_tests
ctest --test-dir build/tests-tsan --tests-regex threading --output-on-failure
