import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const sourceMapPath = process.argv[2];
const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

assert.ok(sources.includes('App.tsx'), `${sourceMapPath} must list paths relative to the project`);
assert.deepEqual(
  sources.filter(source => source.startsWith('dev/')),
  [],
);
