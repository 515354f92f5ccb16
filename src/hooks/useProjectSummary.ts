import { useStore } from 'zustand';

import { useProjectServices } from '../context/app-context';
import type { ProjectSummary } from '../projects/services';

/** Undefined once the project is deleted. */
export function useProjectSummary(projectId: string): ProjectSummary | undefined {
  const { library } = useProjectServices();
  return useStore(library.store, ({ projects }) => projects.find(({ id }) => id === projectId));
}
