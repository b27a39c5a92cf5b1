import { StyleSheet } from 'react-native';

import { GUTTER } from './theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: 8 },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: 8,
  },
  stack: { gap: 10 },
  cardPadding: { padding: 14 },
  screenContent: { padding: GUTTER, paddingTop: 8, gap: 12 },
  centeredText: { textAlign: 'center' },
});
