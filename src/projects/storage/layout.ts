import uuid from 'react-native-uuid';

import { AppError } from '../../native/errors';
import type { FileStore } from '../../native/file-store';

// docs/stored-format.md describes these files.

export const SOURCE_FILE_STEM = 'source';
export const ANALYSIS_FILE = 'analysis.json';
export const PITCH_FRAMES_FILE = 'pitch-frames.bin';
export const THUMBNAIL_FILE = 'thumbnail.jpg';

/** An entry of the projects directory is named by a project id and one of these suffixes. */
const ENTRY_SUFFIXES = {
  project: '',
  /** An import, a duplicate or a deletion that has not finished. */
  partial: '.partial',
  /** A take that has not been saved yet. */
  recording: '.recording',
  /** An empty file which says that the project may be newer than its row in the index. */
  dirtyMarker: '.dirty',
};

export type EntryType = keyof typeof ENTRY_SUFFIXES;

export function createId(): string {
  return uuid.v4();
}

function checkId(id: string): string {
  if (!uuid.validate(id)) {
    throw new AppError('file-missing', `id ${id} is not a UUID`);
  }
  return id;
}

/** The ids of the entries of `type` among `entryNames`. Other names are not ours, and are skipped. */
export function findEntryIds(entryNames: string[], type: EntryType): string[] {
  return entryNames.flatMap(name => {
    const [id] = name.split('.');
    return name === id + ENTRY_SUFFIXES[type] && uuid.validate(id) ? [id] : [];
  });
}

/** Builds every absolute path. None is stored, because the roots change across iOS updates. */
export class StorageLayout {
  readonly projectsRoot: string;
  readonly decodedRoot: string;
  readonly exportsRoot: string;

  constructor({ documentDirectory, cacheDirectory }: FileStore) {
    this.projectsRoot = `${documentDirectory}/projects`;
    this.decodedRoot = `${cacheDirectory}/decoded`;
    this.exportsRoot = `${cacheDirectory}/exports`;
  }

  getEntryPath(projectId: string, type: EntryType): string {
    return `${this.projectsRoot}/${checkId(projectId)}${ENTRY_SUFFIXES[type]}`;
  }

  getProjectFilePath(projectId: string, relativePath: string): string {
    return `${this.getEntryPath(projectId, 'project')}/${relativePath}`;
  }

  getDecodedDirectory(projectId: string): string {
    return `${this.decodedRoot}/${checkId(projectId)}`;
  }

  getExportsDirectory(projectId: string): string {
    return `${this.exportsRoot}/${checkId(projectId)}`;
  }
}
