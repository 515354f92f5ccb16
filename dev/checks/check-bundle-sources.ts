// Fails if the source map given as an argument lists a file from dev/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

const sourceMapPath = process.argv[2];
const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const sourcePaths = sources.map(source => relative('.', source));
const devPaths = sourcePaths.filter(path => path.startsWith('dev/'));

assert.ok(sourcePaths.includes('App.tsx'), `${sourceMapPath} does not list App.tsx`);
assert.deepEqual(devPaths, []);
