#!/bin/sh
# Compiles both release bundles to Hermes bytecode, and fails if one contains a file from dev/.
set -eu

case $(uname) in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

mkdir -p build/bundles
for platform in android ios; do
  bundle=build/bundles/$platform
  react-native bundle --platform $platform --entry-file index.js --dev false --minify false \
    --bundle-output $bundle.js --sourcemap-output $bundle.map
  tsx dev/checks/check-bundle-sources.ts $bundle.map
  $hermesc -O -w -emit-binary -output-source-map -out $bundle.hbc $bundle.js
done
