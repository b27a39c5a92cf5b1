import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsCompact } from '../../hooks/useLayoutDensity';
import { useSession } from '../../hooks/useSession';
import { useSyncNow, useSyncStatus } from '../../hooks/useSync';
import { layoutStyles } from '../../styles/layoutStyles';
import { palette } from '../../styles/theme';
import { describeError } from '../../utils/describeError';
import { describeLastSync } from '../../utils/describeSync';
import { displayToast } from '../../utils/displayToast';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Typography from '../ui/Typography';
import AccountCard from './AccountCard';

const AVATAR_SIZE = 52;

/** The current account with its sync status, also once its session has expired. */
export default function ProfileCard({ onSignIn }) {
  const { status, email } = useSession();
  const { isSyncing, errorCode, lastSyncedAt } = useSyncStatus();
  const syncNow = useSyncNow();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();

  function handleSyncFailure(error) {
    if (error.code === 'invalid_session') onSignIn();
    // Online, the notice below shows the failure.
    else if (!isOnline) displayToast('Connect to the internet, then sync again.', 'error');
  }

  function startSync() {
    syncNow.mutate(undefined, {
      onSuccess: () => displayToast('Sync finished'),
      onError: handleSyncFailure,
    });
  }

  return (
    <AccountCard>
      <View style={layoutStyles.row}>
        {!isCompact && (
          <View aria-hidden style={styles.avatar}>
            <Typography variant="figure">{[...email][0].toUpperCase()}</Typography>
          </View>
        )}
        <View style={layoutStyles.fill}>
          <Typography variant="section">{email}</Typography>
          <Typography variant="caption" tone="secondary">
            {describeLastSync(lastSyncedAt)}
          </Typography>
        </View>
      </View>
      {status === 'expired' ? (
        <>
          <Notice
            tone="warning"
            message="Your sign-in has expired. Your builds are safe on this device, and will sync when you sign in again."
          />
          <Button icon="login" label="Sign in again" onPress={onSignIn} />
        </>
      ) : (
        <>
          {!isOnline && (
            <Notice
              icon="wifi-off"
              message="You’re offline. Your builds will sync when you reconnect."
            />
          )}
          {isOnline && errorCode && (
            <Notice tone="error" message={`Sync failed. ${describeError(errorCode)}`} />
          )}
          <Button
            icon="sync"
            label={isSyncing ? 'Syncing…' : 'Sync now'}
            isBusy={isSyncing}
            onPress={startSync}
          />
        </>
      )}
    </AccountCard>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.buttonEnd,
  },
});
