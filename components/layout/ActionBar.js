import { StyleSheet, View } from 'react-native';

import { GUTTER, palette } from '../../styles/theme';

/** The bar at the foot of a screen that holds its main action. */
export default function ActionBar({ children }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
});
