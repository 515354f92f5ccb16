#!/bin/sh
# Lints the Kotlin and compares it with its generated spec. Needs ktlint and kotlinc on PATH.
set -eu

module=modules/audio-engine
nitro_core=node_modules/react-native-nitro-modules/android/core
diagnostics=build/kotlin/diagnostics.txt

ktlint --relative 'android/app/src/**/*.kt' "$module/android/**/*.kt"

# Without the Android SDK this compilation always fails, but it still checks every override.
mkdir -p build/kotlin
kotlinc -Xrender-internal-diagnostic-names -d build/kotlin/spec $module/android/src/main/java \
  $module/nitrogen/generated/android/kotlin $nitro_core 2>$diagnostics ||
  grep -q UNRESOLVED_REFERENCE $diagnostics

if grep -E 'HybridMediaPlatform\.kt.*\[[A-Z_]*(OVERRIDE|NOT_IMPLEMENTED|HIDDEN)' $diagnostics; then
  echo 'HybridMediaPlatform does not match its generated spec' >&2
  exit 1
fi
