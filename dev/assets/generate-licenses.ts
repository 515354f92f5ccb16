// Writes the licenses that About shows: those of every package in the release bundles, and of every
// direct dependency, which may ship only native code. It reads the source maps of check-bundles.sh.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sortBy, uniq, uniqBy } from 'es-toolkit/array';

import { dependencies } from '../../package.json';

const SOURCE_MAP_PATHS = ['build/bundles/android.map', 'build/bundles/ios.map'];
const OUTPUT_PATH = 'src/screens/about/licenses.json';

const PACKAGE_DIRECTORY = /^.*node_modules\/(?:@[^/]+\/)?[^./][^/]*/;
const LICENSE_FILE = /^(licen[cs]e|notice)/i;

function listBundledDirectories(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.flatMap(source => PACKAGE_DIRECTORY.exec(source) ?? []);
}

/** License files are wrapped for a terminal, which is wider than a phone. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readLicense(directory: string): { name: string; license: string; text: string } {
  const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const texts = readdirSync(directory)
    .filter(fileName => LICENSE_FILE.test(fileName))
    .map(fileName => readFileSync(join(directory, fileName), 'utf8'));
  return { name, license, text: unwrapParagraphs(texts.join('\n\n')) };
}

const directories = uniq([
  ...Object.keys(dependencies).map(name => join('node_modules', name)),
  ...SOURCE_MAP_PATHS.flatMap(listBundledDirectories),
]);
const packages = sortBy(
  uniqBy(directories.map(readLicense), ({ name }) => name),
  ['name'],
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages }, null, 2)}\n`);
