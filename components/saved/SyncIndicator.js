import { View } from 'react-native';

import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsCompact } from '../../hooks/useLayoutDensity';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSync';
import { layoutStyles } from '../../styles/layoutStyles';
import { MAX_BAR_FONT_SCALE, palette } from '../../styles/theme';
import { describeSyncAge } from '../../utils/describeSync';
import Icon from '../ui/Icon';
import Typography from '../ui/Typography';

const REFRESH_INTERVAL_MS = 30_000;

const SYNCED = { label: 'Synced', icon: 'cloud-check', color: palette.success };
const SYNCING = { label: 'Syncing…', icon: 'cloud-sync', color: palette.link };
const OFFLINE = { label: 'Offline', icon: 'cloud-off-outline', color: palette.tertiary };
const NOT_SYNCED = { label: 'Not synced', icon: 'cloud-alert', color: palette.warning };

/** The account's sync status, for the top bar. A guest has none. */
export default function SyncIndicator() {
  const { status } = useSession();
  const { isSyncing, errorCode, lastSyncedAt } = useSyncStatus();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const nowMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  if (status === 'signed_out') return null;

  function getAppearance() {
    if (!isOnline) return OFFLINE;
    if (isSyncing) return SYNCING;
    if (status === 'expired' || errorCode || !lastSyncedAt) return NOT_SYNCED;
    return isCompact ? SYNCED : { ...SYNCED, label: describeSyncAge(lastSyncedAt, nowMs) };
  }

  const { label, icon, color } = getAppearance();
  return (
    <View style={layoutStyles.tightRow}>
      <Icon name={icon} size={16} color={color} />
      <Typography variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Typography>
    </View>
  );
}
