#!/bin/sh
# Checks the phone-only code as far as is possible without Xcode and the Android SDK.
set -eux

# Kotlin's tools exit before the JVM's optimizing compiler and parallel collector repay their cost.
export JAVA_TOOL_OPTIONS='-XX:TieredStopAtLevel=1 -XX:+UseSerialGC'

npm run generate:nitro
node node_modules/react-native/scripts/generate-codegen-artifacts.js \
  --path . --targetPlatform all --outputPath build/codegen
tsx dev/checks/check-linking.ts
tsx dev/checks/check-ios.ts
sh dev/checks/check-nitro-binding.sh
sh dev/checks/check-kotlin.sh
sh dev/checks/test-kotlin.sh
sh dev/checks/check-bundles.sh
