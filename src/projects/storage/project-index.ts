import * as z from 'zod';

import type { Device } from '../../native/device';
import { ignoreFailure } from '../../native/errors';
import { parseJson } from './file-access';
import {
  createUnreadableEntry,
  failUnfinishedAnalysis,
  indexEntrySchema,
  type IndexEntry,
} from './index-entry';
import { findEntryIds, type StorageLayout } from './layout';
import { FORMAT_VERSION } from './mirrored-document';
import type { ProjectList } from './project-list';

export type StorageDevice = Pick<Device, 'fileStore' | 'keyValueStore'>;

const INDEX_KEY = 'project-index';

const indexSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  entries: z.array(indexEntrySchema),
});

/**
 * A cache of the project list in the key-value store. A project gets a dirty marker before it changes
 * and loses it once the index has caught up, so a launch reads only the projects that may differ.
 *
 * The caller must not overlap calls.
 */
export class ProjectIndex {
  private readonly entries = new Map<string, IndexEntry>();
  /** Projects whose entry may differ from their directory. */
  private readonly staleIds = new Set<string>();
  /** Projects that have a dirty marker. */
  private readonly markedIds = new Set<string>();

  /** `readEntry` resolves with undefined for a project that does not exist. */
  constructor(
    private readonly device: StorageDevice,
    private readonly layout: StorageLayout,
    private readonly list: ProjectList,
    private readonly readEntry: (projectId: string) => Promise<IndexEntry | undefined>,
  ) {}

  getName(projectId: string): string | undefined {
    return this.entries.get(projectId)?.name;
  }

  /** A lost or invalid index is not an error: `reconcile` then reads every project. */
  async loadStoredEntries(): Promise<void> {
    if (this.entries.size > 0) {
      return;
    }
    const text = await this.device.keyValueStore.getItem(INDEX_KEY).catch(() => null);
    const entries = indexSchema.safeParse(parseJson(text)).data?.entries ?? [];
    this.applyChanges(entries.map(failUnfinishedAnalysis), []);
  }

  /** `entryNames` is the listing of the projects directory. */
  async reconcile(entryNames: string[]): Promise<void> {
    const storedIds = new Set(findEntryIds(entryNames, 'project'));
    const unverifiedIds = [...storedIds, ...this.entries.keys()].filter(
      id => !storedIds.has(id) || this.entries.get(id)?.status !== 'ready',
    );
    findEntryIds(entryNames, 'dirtyMarker').forEach(id => this.markedIds.add(id));
    await this.refreshEntries([...unverifiedIds, ...this.markedIds]);
  }

  /** Call it before changing a project. Adding or removing one shows in the directory listing. */
  async markDirty(projectId: string): Promise<void> {
    this.staleIds.add(projectId);
    if (!this.markedIds.has(projectId)) {
      await this.device.fileStore.writeText(this.layout.getEntryPath(projectId, 'dirtyMarker'), '');
      this.markedIds.add(projectId);
    }
  }

  /** Never rejects: whatever fails is repeated by the next call or the next launch. */
  async refreshEntries(changedIds: string[]): Promise<void> {
    changedIds.forEach(id => this.staleIds.add(id));
    const ids = [...this.staleIds];
    if (ids.length === 0) {
      return;
    }
    const entries = await Promise.all(ids.map(id => this.readStaleEntry(id)));
    this.applyChanges(
      entries.filter(entry => entry !== undefined),
      ids.filter((_id, index) => entries[index] === undefined),
    );
    await ignoreFailure(this.storeEntries());
  }

  private async readStaleEntry(projectId: string): Promise<IndexEntry | undefined> {
    try {
      const entry = await this.readEntry(projectId);
      this.staleIds.delete(projectId);
      return entry;
    } catch {
      // One unreadable project must neither vanish nor hide the others.
      const entry = this.entries.get(projectId) ?? createUnreadableEntry(projectId);
      return failUnfinishedAnalysis(entry);
    }
  }

  private applyChanges(entries: IndexEntry[], removedIds: string[]): void {
    entries.forEach(entry => this.entries.set(entry.id, entry));
    removedIds.forEach(id => this.entries.delete(id));
    this.list.updateRows(entries, removedIds);
  }

  private async storeEntries(): Promise<void> {
    const index = { formatVersion: FORMAT_VERSION, entries: [...this.entries.values()] };
    await this.device.keyValueStore.setItem(INDEX_KEY, JSON.stringify(index));
    for (const id of [...this.markedIds].filter(markedId => !this.staleIds.has(markedId))) {
      this.markedIds.delete(id);
      await this.device.fileStore.deletePath(this.layout.getEntryPath(id, 'dirtyMarker'));
    }
  }
}
