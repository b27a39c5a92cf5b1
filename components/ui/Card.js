import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';

import { palette, radii } from '../../styles/theme';

/** A surface whose children are rows, with a divider between each two. */
export default function Card({ children, style }) {
  return (
    <Surface elevation={0} style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  divider: { height: 1, backgroundColor: palette.border },
});
