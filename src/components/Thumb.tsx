import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The white handle of a switch or a slider. */
export function Thumb({ size }: { size: number }): ReactElement {
  return (
    <View
      className="rounded-full bg-contrast"
      style={[styles.shadow, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)' },
});
