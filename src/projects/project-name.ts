import { MAX_NAME_LENGTH, projectNameSchema } from './project';

const FILE_EXTENSION = /\.[a-z][a-z0-9]{1,3}$/i;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Cuts `name` to the length limit without leaving half of an emoji. Throws if it is blank. */
export function shortenProjectName(name: string): string {
  return projectNameSchema.parse(
    name.trim().slice(0, MAX_NAME_LENGTH).replace(TRAILING_HIGH_SURROGATE, ''),
  );
}

export function deriveProjectName(fileName: string, fallbackName: string): string {
  return shortenProjectName(fileName.replace(FILE_EXTENSION, '').trim() || fallbackName);
}
