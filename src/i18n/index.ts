import { analysis } from './en/analysis';
import { common } from './en/common';
import { controls } from './en/controls';
import { editor } from './en/editor';
import { errors } from './en/errors';
import { mix } from './en/mix';
import { music } from './en/music';
import { newProject } from './en/new-project';
import { projects } from './en/projects';
import { settings } from './en/settings';
import { tune } from './en/tune';

/** Every text that users see. */
export const strings = {
  analysis,
  common,
  controls,
  editor,
  errors,
  mix,
  music,
  newProject,
  projects,
  settings,
  tune,
};
