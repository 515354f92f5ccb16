import { useEffect, useState } from 'react';

import { subscribeToAbort, throwIfAborted } from '../../../audio/tasks';
import { useProjectServices } from '../../../context/app-context';
import { getErrorCode, type ErrorCode } from '../../../native/errors';
import type { ProjectServices } from '../../../projects/services';
import type { OpenProject } from '../editor-context';
import { createNoteTargetStore } from '../state/note-targets';
import { createPlayback } from '../state/playback';

type LoadState =
  | { status: 'loading' }
  | { status: 'open'; project: OpenProject }
  | { status: 'failed'; errorCode: ErrorCode };

async function openProject(
  services: ProjectServices,
  projectId: string,
  signal: AbortSignal,
): Promise<OpenProject> {
  const session = await services.openSession(projectId);
  subscribeToAbort(signal, session.close);
  const noteTargets = await createNoteTargetStore(session, signal);
  throwIfAborted(signal);
  const playback = createPlayback(session, signal);
  playback.seekToSinging();
  return { session, noteTargets, playback };
}

/** Keeps the project open while the component is mounted. */
export function useProjectLoader(projectId: string): { state: LoadState; retryLoad(): void } {
  const services = useProjectServices();
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const lifetime = new AbortController();
    openProject(services, projectId, lifetime.signal).then(
      project => setState({ status: 'open', project }),
      error => {
        if (!lifetime.signal.aborted) {
          setState({ status: 'failed', errorCode: getErrorCode(error) });
        }
      },
    );
    return () => {
      lifetime.abort();
      setState({ status: 'loading' });
    };
  }, [services, projectId, retryCount]);

  return { state, retryLoad: () => setRetryCount(retryCount + 1) };
}
