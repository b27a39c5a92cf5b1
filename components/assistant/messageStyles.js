import { StyleSheet } from 'react-native';

import { palette, radii, textStyles } from '../../styles/theme';

const BUBBLE_WIDTH = '86%';
const TAIL_RADIUS = 5;

const bubble = { paddingHorizontal: 14, paddingVertical: 11, borderRadius: radii.card };

export const messageStyles = StyleSheet.create({
  text: { ...textStyles.body, fontSize: 15, lineHeight: 22, color: palette.text },
  questionBubble: {
    ...bubble,
    alignSelf: 'flex-end',
    maxWidth: BUBBLE_WIDTH,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: palette.buttonEnd,
  },
  // A fixed width, because Markdown lists and tables collapse in a bubble that fits its content.
  replyBubble: {
    ...bubble,
    width: BUBBLE_WIDTH,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: palette.raised,
  },
});
