import { common } from './en/common';
import { controls } from './en/controls';
import { editor } from './en/editor';
import { errors } from './en/errors';
import { mix } from './en/mix';
import { music } from './en/music';
import { tune } from './en/tune';

/** Every text that users see. */
export const strings = {
  common,
  controls,
  editor,
  errors,
  mix,
  music,
  tune,
};
