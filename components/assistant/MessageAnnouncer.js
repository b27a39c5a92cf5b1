import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeMessageUpdate } from '../../utils/describeMessage';
import Typography from '../ui/Typography';

/**
 * Tells screen readers about each change at the end of a thread. The list itself is not a live
 * region, because scrolling mounts old rows.
 */
export default function MessageAnnouncer({ newestMessage }) {
  // TanStack Query keeps a message's identity until one of its fields changes.
  const [initialMessage] = useState(newestMessage);
  const hasChanged = newestMessage && newestMessage !== initialMessage;
  const announcement = hasChanged ? describeMessageUpdate(newestMessage) : '';
  useAnnouncement(announcement);

  return (
    <Typography
      role="status"
      accessibilityLiveRegion="polite"
      tone="background"
      style={styles.visuallyHidden}
    >
      {announcement}
    </Typography>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', bottom: 0, width: 1, height: 1, overflow: 'hidden' },
});
