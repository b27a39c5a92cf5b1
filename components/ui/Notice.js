import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layoutStyles } from '../../styles/layoutStyles';
import { applyOpacity, palette, radii } from '../../styles/theme';
import Icon from './Icon';
import Typography from './Typography';

const TONE_ICONS = {
  link: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

/** An announced banner. `children` are its actions, usually TextButtons. */
export default function Notice({
  message,
  tone = 'link',
  icon = TONE_ICONS[tone],
  children,
  style,
}) {
  const color = palette[tone];
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: applyOpacity(color, 0.09), borderColor: applyOpacity(color, 0.28) },
        style,
      ]}
    >
      <Icon name={icon} color={color} />
      <View style={layoutStyles.fill}>
        <Typography role="status" accessibilityLiveRegion="polite">
          {message}
        </Typography>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginTop: -4,
    marginBottom: -10,
  },
});
