import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../../components/Icon';
import { strings } from '../../../i18n';

const SIZE = 60;
const MARGIN = 16;

/** The height above the bottom inset that the button covers. */
export const NEW_PROJECT_BUTTON_CLEARANCE = SIZE + 2 * MARGIN;

export function NewProjectButton({ onPress }: { onPress(): void }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      aria-label={strings.newProject.title}
      className="absolute right-5 items-center justify-center rounded-full bg-primary active:opacity-70"
      style={[styles.button, { bottom: bottom + MARGIN }]}
      onPress={() => onPress()}
    >
      <Icon icon={Plus} color="contrast" size={28} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)' },
});
