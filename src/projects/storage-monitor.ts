import { sum } from 'es-toolkit/math/sum';

import { MAX_DURATION_SEC } from '../audio/limits';
import type { MediaKind } from '../native/document-picker';
import type { ServiceContext } from './service-context';
import type { StorageMonitor } from './services';
import { listEntries } from './storage/file-access';

/** Room for the source, its decoded audio and an export. */
const REQUIRED_SPACE_FACTOR = 3;

const RECORDING_BYTES_PER_SEC: Record<MediaKind, number> = {
  // Mono 32-bit float at 48 kHz.
  audio: 48_000 * 4,
  // 1080p H.264 at 17 Mbit/s, the usual rate on Android. HEVC on iOS needs less.
  video: 17_000_000 / 8,
};

export function createStorageMonitor({ device, layout }: ServiceContext): StorageMonitor {
  const { fileStore } = device;

  async function measureDirectory(path: string): Promise<number> {
    const entries = await listEntries(fileStore, path);
    const sizes = entries.map(({ name, isDirectory, sizeBytes }) =>
      isDirectory ? measureDirectory(`${path}/${name}`) : sizeBytes,
    );
    return sum(await Promise.all(sizes));
  }

  async function isLowForSource(sourceBytes: number): Promise<boolean> {
    return (await fileStore.getFreeBytes()) < REQUIRED_SPACE_FACTOR * sourceBytes;
  }

  return {
    async measureUsedBytes() {
      const roots = [layout.projectsRoot, layout.decodedRoot, layout.exportsRoot];
      return sum(await Promise.all(roots.map(measureDirectory)));
    },
    isLowForSource,
    isLowForRecording: kind => isLowForSource(RECORDING_BYTES_PER_SEC[kind] * MAX_DURATION_SEC),
  };
}
