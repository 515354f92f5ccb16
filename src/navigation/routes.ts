import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { RecordingEnd } from '../native/audio-module';
import type { MediaKind } from '../native/document-picker';

export type RootRoutes = {
  Projects: undefined;
  /** `only` limits the sheet to its two recording or its two import choices. */
  NewProject: { only: 'record' | 'import' } | undefined;
  VideoGrid: undefined;
  Recorder: { kind: MediaKind };
  /** Shows the project's latest analysis job, so start one before navigating here. */
  Analysis: { projectId: string; recordingEnd?: RecordingEnd };
  Editor: { projectId: string };
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

/** By theme name. */
export const STATUS_BAR_STYLES = { dark: 'light', light: 'dark' } as const;

/** For a route whose screen is a `Sheet`. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};
