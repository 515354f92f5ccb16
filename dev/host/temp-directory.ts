import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs `operation` with a new directory, and then deletes the directory. */
export async function runInTempDirectory<Result>(
  operation: (tempDirectory: string) => Promise<Result>,
): Promise<Result> {
  const tempDirectory = mkdtempSync(path.join(tmpdir(), 'tunefinch-'));
  try {
    return await operation(tempDirectory);
  } finally {
    rmSync(tempDirectory, { recursive: true });
  }
}
