/** The background for text or an icon in the color token of the same name. */
export const TINT_CLASSES = {
  tuned: 'bg-tuned-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  error: 'bg-error-tint',
};

export type Tone = keyof typeof TINT_CLASSES;
