import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { MusicalKey } from '../../audio/scales';
import type { Settings } from '../../audio/settings';
import { createRequiredContext } from '../../context/required-context';
import type { NoteTarget } from '../../native/audio-module';
import type { ProjectSession, SessionState } from '../../projects/services';
import type { NoteTargetStore } from './state/note-targets';
import type { Playback, PlaybackState } from './state/playback';

/** Constant while a project is open. Components subscribe to the stores inside it. */
export interface OpenProject {
  session: ProjectSession;
  playback: Playback;
  noteTargets: NoteTargetStore;
}

const [OpenProjectContext, useOpenProject] =
  createRequiredContext<OpenProject>('OpenProjectContext');

export { OpenProjectContext };

export function useSession(): ProjectSession {
  return useOpenProject().session;
}

/** Renders again only if the selected value differs in a shallow comparison. */
export function useSessionState<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useSession().store, useShallow(select));
}

export function useSettings<Value>(select: (settings: Settings) => Value): Value {
  return useSessionState(state => select(state.settings));
}

export function useMusicalKey(): MusicalKey {
  return useSettings(({ tune }) => ({ key: tune.key, scale: tune.scale }));
}

export function usePlayback(): Playback {
  return useOpenProject().playback;
}

export function usePlaybackState<Value>(select: (state: PlaybackState) => Value): Value {
  return useStore(usePlayback().store, useShallow(select));
}

export function useNoteTargetStore(): NoteTargetStore {
  return useOpenProject().noteTargets;
}

export function useNoteTarget(noteId: number): NoteTarget {
  return useStore(
    useNoteTargetStore(),
    useShallow(targets => targets[noteId]),
  );
}
