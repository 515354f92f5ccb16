import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { usePalette, useThemeName } from '../theme/ThemeProvider';
import { ErrorText } from './ErrorText';
import { MAX_FONT_SCALE, Text } from './Text';

const IS_ANDROID = Platform.OS === 'android';

/** On Android, `autoFocus` runs before a Modal's window has the focus, so it opens no keyboard. */
const ANDROID_FOCUS_DELAY_MS = 250;

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

/** The only field of a sheet. It takes the focus and selects its text on mount. */
export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const themeName = useThemeName();
  const borderClass = errorMessage ? 'border-error' : 'border-inactive';
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (IS_ANDROID) {
      const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, []);

  return (
    <View className="gap-1.5">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <TextInput
        ref={inputRef}
        selectTextOnFocus
        autoFocus={!IS_ANDROID}
        aria-label={label}
        className={`min-h-[50px] rounded-xl border bg-card px-4 text-[17px] text-foreground ${borderClass}`}
        cursorColor={palette.tuned}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
      />
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
    </View>
  );
}
