import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette, useThemeName } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const themeName = useThemeName();
  const borderClass = errorMessage ? 'border-error' : 'border-inactive';

  return (
    <View className="gap-1.5">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        className={`min-h-[50px] rounded-xl border bg-card px-4 text-[17px] text-foreground ${borderClass}`}
        cursorColor={palette.tuned}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}
