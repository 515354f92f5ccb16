import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GradientViewProps } from '../../../src/native/gradient-view';

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });

export function GradientView({ colors, locations, style }: GradientViewProps): ReactElement {
  const stops = colors.map((color, index) =>
    locations ? `${color} ${100 * locations[index]}%` : color,
  );
  return (
    <View style={[styles.container, style]}>
      <div
        className="phone-fill"
        style={{ background: `linear-gradient(90deg, ${stops.join()})` }}
      />
    </View>
  );
}
