import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { BUNDLE_DIRECTORY, getDataDirectory } from '../../dev/preview/server/preview-directory';

const VITE_PATH = 'node_modules/.bin/vite';
const VITE_ROOT = 'dev/preview';
const VITE_ENV = { ...process.env, VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' };

export interface PreviewServer {
  url: string;
  dataDirectory: string;
  processId: number;
  stop(): Promise<void>;
}

export function buildPreview(): void {
  execFileSync(VITE_PATH, ['build', VITE_ROOT, '--logLevel=warn'], {
    env: VITE_ENV,
    stdio: 'inherit',
  });
}

/** Serves the output of `buildPreview` on a free port, from a process with its own engine. */
export async function startPreviewServer(previewDirectory: string): Promise<PreviewServer> {
  const server = spawn(
    VITE_PATH,
    ['preview', VITE_ROOT, '--port=0', `--outDir=${BUNDLE_DIRECTORY}`],
    {
      env: { ...VITE_ENV, PREVIEW_DIRECTORY: previewDirectory },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exited = once(server, 'exit');
  const stop = async () => {
    server.kill();
    await exited;
  };
  for await (const line of createInterface(server.stdout)) {
    const url = /http:\S+/.exec(stripVTControlCharacters(line))?.[0];
    if (url) {
      return {
        url,
        dataDirectory: getDataDirectory(previewDirectory),
        processId: server.pid!,
        stop,
      };
    }
  }
  throw new Error('vite preview exited before it printed its URL');
}
