import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenSignIn } from '../../hooks/useOpenSignIn';
import { useSession } from '../../hooks/useSession';
import { useSyncNow, useSyncStatus } from '../../hooks/useSync';
import { describeError } from '../../utils/describeError';
import AccountDeletionNotice from '../account/AccountDeletionNotice';
import Notice from '../ui/Notice';
import TextButton from '../ui/TextButton';

/** Shows why sync has stopped or failed. Being offline is no problem: sync resumes itself. */
export default function SyncProblemNotice() {
  const { status } = useSession();
  const { errorCode } = useSyncStatus();
  const isOnline = useIsOnline();
  const syncNow = useSyncNow();
  const openSignIn = useOpenSignIn();

  if (status === 'expired') {
    return (
      <Notice tone="warning" message="Your sign-in has expired, so your builds aren’t syncing.">
        <TextButton label="Sign in again" onPress={openSignIn} />
      </Notice>
    );
  }
  if (status === 'signed_out') return <AccountDeletionNotice />;
  if (!errorCode || !isOnline) return null;
  return (
    <Notice tone="warning" message={`Sync failed. ${describeError(errorCode)}`}>
      <TextButton label="Sync now" onPress={() => syncNow.mutate()} />
    </Notice>
  );
}
