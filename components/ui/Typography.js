import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { palette, textStyles } from '../../styles/theme';

/** Text in one of the theme's `textStyles`. `tone` is a `palette` key. */
function Typography({ variant = 'body', tone = 'text', headingLevel, style, ...textProps }) {
  return (
    <Text
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel}
      {...textProps}
      style={[variantStyles[variant], toneStyles[tone], style]}
    />
  );
}

export default memo(Typography);

const variantStyles = StyleSheet.create({ ...textStyles });
const toneStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])),
);
