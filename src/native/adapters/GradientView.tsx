import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientViewProps } from '../gradient-view';

const LEFT_EDGE = { x: 0, y: 0.5 };
const RIGHT_EDGE = { x: 1, y: 0.5 };

export function GradientView(props: GradientViewProps): ReactElement {
  return <LinearGradient start={LEFT_EDGE} end={RIGHT_EDGE} {...props} />;
}
