import { common } from './en/common';
import { editor } from './en/editor';
import { errors } from './en/errors';
import { music } from './en/music';

/** Every text that users see. */
export const strings = {
  common,
  editor,
  errors,
  music,
};
