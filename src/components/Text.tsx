import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  timer: 'text-[68px] font-light',
  display: 'text-[40px] font-bold',
  title: 'text-[24px] font-bold',
  heading: 'text-[20px] font-bold',
  subheading: 'text-[17px] font-semibold',
  action: 'text-[16px] font-medium',
  label: 'text-[15px] font-medium',
  body: 'text-[15px] leading-[21px]',
  option: 'text-[13px] font-medium',
  caption: 'text-[13px]',
  badge: 'text-[12px] font-medium',
  axis: 'text-[11px]',
  lane: 'text-[10px]',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  contrast: 'text-contrast',
  tuned: 'text-tuned',
  sung: 'text-sung',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
};

export const MAX_FONT_SCALE = 1.5;

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  /** Gives every digit the same width, for numbers that change. */
  isTabular?: boolean;
}

/** `className` is for layout only: `variant` and `color` set the type and its color. */
export function Text({
  variant = 'body',
  color = 'foreground',
  isTabular = false,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[isTabular && styles.tabular, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
