import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore } from 'zustand';

import type { LibraryState, ProjectSummary } from '../services';
import type { IndexEntry } from './index-entry';

function compareNewestFirst(first: ProjectSummary, second: ProjectSummary): number {
  // ISO timestamps sort as text, and localeCompare is slow on Hermes.
  return Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt);
}

/** The rows that the Projects screen shows. */
export class ProjectList {
  readonly store = createStore<LibraryState>(() => ({ status: 'loading', projects: [] }));

  constructor(private readonly getFileUri: (projectId: string, relativePath: string) => string) {}

  updateRows(entries: IndexEntry[], removedIds: string[]): void {
    const rows = new Map(this.store.getState().projects.map(row => [row.id, row]));
    const changedRows = entries
      .map(entry => this.createRow(entry))
      .filter(row => !isEqual(row, rows.get(row.id)));
    const obsoleteIds = [...removedIds, ...changedRows.map(row => row.id)];
    if (obsoleteIds.length > 0) {
      obsoleteIds.forEach(id => rows.delete(id));
      this.store.setState({
        projects: [...changedRows, ...rows.values()].sort(compareNewestFirst),
      });
    }
  }

  private createRow({ thumbnailPath, ...row }: IndexEntry): ProjectSummary {
    return thumbnailPath ? { ...row, thumbnailUri: this.getFileUri(row.id, thumbnailPath) } : row;
  }
}
