#!/bin/sh
# Runs the Kotlin without android.* imports, and its JNI bridge to the real engine, on this JVM.
# Needs Kotlin's command-line tools and a JDK on PATH.
set -eu

tests=modules/audio-engine/android/tests
sources=modules/audio-engine/android/src/main/java/com/margelo/nitro/audioengine
output=build/kotlin

java_home=$(kotlin -e 'System.getProperty("java.home")')
kotlin_test=$(kotlin -e 'System.getProperty("kotlin.home")')/lib/kotlin-test.jar

cmake -S $tests -B $output/jni --log-level=WARNING -DJAVA_HOME="$java_home"
cmake --build $output/jni --parallel "$(getconf _NPROCESSORS_ONLN)"
kotlinc -Werror -classpath "$kotlin_test" -d $output/tests.jar $sources/bridge $sources/core $tests

rm -rf $output/tmp
mkdir $output/tmp
kotlin -Djava.library.path=$output/jni -Djava.io.tmpdir=$output/tmp \
  -classpath "$output/tests.jar:$kotlin_test" \
  com.margelo.nitro.audioengine.tests.TestRunnerKt $(basename -s .kt $tests/*Test.kt)
