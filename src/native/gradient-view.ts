import type { StyleProp, ViewStyle } from 'react-native';

/** A left-to-right linear gradient. */
export interface GradientViewProps {
  colors: string[];
  /** One per color, from 0 to 1. Evenly spaced by default. */
  locations?: number[];
  style?: StyleProp<ViewStyle>;
}
