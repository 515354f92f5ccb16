import * as z from 'zod';

import { AppError } from '../../native/errors';
import type { FileStore } from '../../native/file-store';
import { readJson } from './file-access';

export const FORMAT_VERSION = 1;

const versionSchema = z.object({ formatVersion: z.int().min(1) });

/**
 * A JSON object stored twice, because the file library cannot replace a file atomically. One copy is
 * intact at every moment of a write, and afterwards either can be damaged without loss.
 *
 * The caller must not overlap a write with another access.
 */
export class MirroredDocument<Content extends object> {
  readonly primaryPath: string;
  private readonly backupPath: string;

  constructor(
    private readonly fileStore: FileStore,
    pathStem: string,
    private readonly schema: z.ZodType<Content>,
  ) {
    this.primaryPath = `${pathStem}.json`;
    this.backupPath = `${pathStem}.backup.json`;
  }

  /** Undefined if neither copy is intact. Rejects with `newer-format` for a later version. */
  async read(): Promise<Content | undefined> {
    return (await this.readCopy(this.primaryPath)) ?? this.readCopy(this.backupPath);
  }

  /** True once a first write has reached the backup, whatever has happened to the content since. */
  hasBeenWritten(): Promise<boolean> {
    return this.fileStore.hasPath(this.backupPath);
  }

  /** Rejects invalid content, which would otherwise replace both copies. */
  async write(content: Content): Promise<void> {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...this.schema.parse(content) });
    // The copy that `read` depends on is overwritten last.
    const paths = (await this.readCopy(this.primaryPath))
      ? [this.backupPath, this.primaryPath]
      : [this.primaryPath, this.backupPath];
    for (const path of paths) {
      await this.fileStore.writeText(path, text);
    }
  }

  private async readCopy(path: string): Promise<Content | undefined> {
    const json = await readJson(this.fileStore, path);
    const formatVersion = versionSchema.safeParse(json).data?.formatVersion;
    if (formatVersion === undefined) {
      return undefined;
    }
    if (formatVersion > FORMAT_VERSION) {
      throw new AppError('newer-format', `${path} has formatVersion ${formatVersion}`);
    }
    return this.schema.safeParse(json).data;
  }
}
