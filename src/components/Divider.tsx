import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function Divider(): ReactElement {
  return <View className="bg-control" style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth },
});
