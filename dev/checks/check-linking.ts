import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

interface LinkedDependency {
  name: string;
  platforms: { android: object | null; ios: object | null };
}

const APP_GRADLE_PATHS = [
  'android/app/build.gradle',
  'android/build.gradle',
  'android/gradle.properties',
];

const config: { dependencies: Record<string, LinkedDependency> } = JSON.parse(
  execSync('react-native config', { encoding: 'utf8' }),
);

test('autolinking finds the audio engine', () => {
  assert.ok('tunefinch-audio-engine' in config.dependencies);
});

test('every native module links on both platforms', () => {
  const unlinkedNames = Object.values(config.dependencies)
    .filter(({ platforms }) => !platforms.android || !platforms.ios)
    .map(({ name }) => name);

  assert.deepEqual(unlinkedNames, []);
});

// vision-camera needs Media3 1.9, so forcing the video player's 1.8 on the app breaks the camera.
test("the app's Gradle files force no Media3 version", () => {
  const forcingPaths = APP_GRADLE_PATHS.filter(path => /media3/i.test(readFileSync(path, 'utf8')));

  assert.deepEqual(forcingPaths, []);
});

test('the audio engine requests Media3 1.9', () => {
  const gradleSource = readFileSync('modules/audio-engine/android/build.gradle', 'utf8');

  assert.match(gradleSource, /media3Version = "1\.9\.\d+"/);
});
