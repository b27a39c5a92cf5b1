import { ScrollView, StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useLayoutDensity';
import { layoutStyles } from '../../styles/layoutStyles';
import Button from './Button';
import IconBadge from './IconBadge';
import Typography from './Typography';

/** A centred explanation with the next step. `artwork` replaces the icon. */
export default function EmptyState({
  icon,
  iconColor,
  artwork,
  title,
  message,
  actionLabel,
  isBusy,
  onAction,
  children,
}) {
  const iconSize = useIsCompact() ? 56 : 84;
  useAnnouncement(title);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {artwork ?? <IconBadge icon={icon} color={iconColor} size={iconSize} />}
      <Typography
        variant="figure"
        headingLevel={2}
        style={[layoutStyles.centeredText, styles.title]}
      >
        {title}
      </Typography>
      <Typography tone="secondary" style={layoutStyles.centeredText}>
        {message}
      </Typography>
      {children}
      {actionLabel && (
        <Button label={actionLabel} isBusy={isBusy} onPress={onAction} style={styles.action} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 28,
    paddingTop: 8,
  },
  title: { marginTop: 8 },
  action: { marginTop: 10, paddingHorizontal: 30 },
});
