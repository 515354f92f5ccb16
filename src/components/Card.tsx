import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

export function Divider(): ReactElement {
  return <View className="bg-control" style={styles.divider} />;
}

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

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth },
});
