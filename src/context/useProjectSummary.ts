import { useStore } from 'zustand';

import type { ProjectSummary } from '../projects/services';
import { useProjectServices } from './app-context';

/** Undefined once the project is deleted. */
export function useProjectSummary(projectId: string): ProjectSummary | undefined {
  const { library } = useProjectServices();
  return useStore(library.store, ({ projects }) => projects.find(({ id }) => id === projectId));
}
