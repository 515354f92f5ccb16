import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

/** A rounded group with a hairline between its direct children. */
export function Card({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl bg-card">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
