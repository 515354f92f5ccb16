import { about } from './en/about';
import { analysis } from './en/analysis';
import { common } from './en/common';
import { controls } from './en/controls';
import { editor } from './en/editor';
import { errors } from './en/errors';
import { exportSheet } from './en/export-sheet';
import { graph } from './en/graph';
import { mix } from './en/mix';
import { music } from './en/music';
import { newProject } from './en/new-project';
import { noteEditor } from './en/note-editor';
import { projects } from './en/projects';
import { recorder } from './en/recorder';
import { settings } from './en/settings';
import { tune } from './en/tune';
import { videoGrid } from './en/video-grid';
import { videoPreview } from './en/video-preview';

/** Every text that users see. */
export const strings = {
  about,
  analysis,
  common,
  controls,
  editor,
  errors,
  exportSheet,
  graph,
  mix,
  music,
  newProject,
  noteEditor,
  projects,
  recorder,
  settings,
  tune,
  videoGrid,
  videoPreview,
};
