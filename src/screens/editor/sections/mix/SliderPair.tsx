import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Columns } from '../../../../components/Columns';
import { Divider } from '../../../../components/Divider';

/** At the default text size, the narrowest window in which two labels and values fit on one line. */
const MIN_TWO_COLUMN_WINDOW_WIDTH = 360;

/** Two sliders, side by side if they fit. */
export function SliderPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_TWO_COLUMN_WINDOW_WIDTH) {
    return <Columns>{children}</Columns>;
  }
  return (
    <View>
      {children[0]}
      <Divider />
      {children[1]}
    </View>
  );
}
