// Checks what can be checked of the iOS sources without Xcode. Run it from the project's root.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from 'plist';

const APP_DIRECTORY = 'ios/Tunefinch';
const MODULE_DIRECTORY = 'modules/audio-engine';

function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => pattern.test(name))
    .map(name => `${directory}/${name}`);
}

function parseSwift(path: string): SgNode {
  return parse('swift', readFileSync(path, 'utf8')).root();
}

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty one. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(findSyntaxErrors);
}

/** Without whitespace or `-> Void`, which a declaration may omit. */
function getSignatures(path: string, kind: string): string[] {
  return parseSwift(path)
    .findAll({ rule: { kind } })
    .map(node => node.text().replace(/\{.*|\s|-> Void$/gs, ''));
}

function checkSwiftSyntax(directory: string): void {
  for (const path of findFiles(directory, /\.swift$/)) {
    const errorLines = findSyntaxErrors(parseSwift(path)).map(node => node.range().start.line + 1);
    assert(errorLines.length === 0, `${path} has a syntax error on line ${errorLines[0]}`);
  }
}

function checkSpecConformance(): void {
  const expectedSignatures = getSignatures(
    `${MODULE_DIRECTORY}/nitrogen/generated/ios/swift/HybridMediaPlatformSpec.swift`,
    'protocol_function_declaration',
  );
  const signatures = getSignatures(
    `${MODULE_DIRECTORY}/ios/HybridMediaPlatform.swift`,
    'function_declaration',
  );
  assert(expectedSignatures.length > 0, 'The generated spec declares no method');
  for (const signature of expectedSignatures) {
    assert(signatures.includes(signature), `HybridMediaPlatform does not declare ${signature}`);
  }
}

function checkPropertyLists(): void {
  for (const path of findFiles(APP_DIRECTORY, /\.(plist|xcprivacy)$/)) {
    assert.doesNotThrow(() => parsePlist(readFileSync(path, 'utf8')), `${path} does not parse`);
  }
}

function checkXcodeProject(): void {
  const project = XcodeProject.open(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`);
  const referencedPaths = [...project.values()]
    .filter(PBXFileReference.is)
    .map(file => `ios/${file.props.path}`)
    .filter(path => path.startsWith(`${APP_DIRECTORY}/`));
  for (const path of referencedPaths) {
    assert(existsSync(path), `The Xcode project references the missing file ${path}`);
  }
  for (const path of findFiles(APP_DIRECTORY, /\.swift$/)) {
    assert(referencedPaths.includes(path), `The Xcode project does not reference ${path}`);
  }
}

registerDynamicLanguage({ swift });
checkSwiftSyntax(APP_DIRECTORY);
checkSwiftSyntax(`${MODULE_DIRECTORY}/ios`);
checkSpecConformance();
checkPropertyLists();
checkXcodeProject();
