import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { ACTION_ICONS, type ProjectAction } from '../project-actions';

const ACTION_WIDTH = 76;

const ACTION_COLORS = {
  rename: { backgroundClass: 'bg-inactive', color: 'foreground' },
  duplicate: { backgroundClass: 'bg-primary', color: 'contrast' },
  delete: { backgroundClass: 'bg-destructive', color: 'contrast' },
} as const;

interface SwipeActionsProps {
  actions: ProjectAction[];
  /** A closed row only reserves the width, which is faster and hides the buttons from screen readers. */
  isRevealed: boolean;
  onSelect(action: ProjectAction): void;
}

export function SwipeActions({ actions, isRevealed, onSelect }: SwipeActionsProps): ReactElement {
  return (
    <View className="flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
      {isRevealed &&
        actions.map(action => (
          <ActionButton key={action} action={action} onPress={() => onSelect(action)} />
        ))}
    </View>
  );
}

function ActionButton({
  action,
  onPress,
}: {
  action: ProjectAction;
  onPress(): void;
}): ReactElement {
  const { backgroundClass, color } = ACTION_COLORS[action];
  const label = strings.projects.actions[action];
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      style={styles.button}
      onPress={onPress}
    >
      {({ pressed }) => (
        <View
          className={`flex-1 items-center justify-center gap-1 ${backgroundClass} ${pressed ? 'opacity-70' : 'opacity-100'}`}
        >
          <Icon icon={ACTION_ICONS[action]} color={color} />
          <Text variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: ACTION_WIDTH },
});
