import { useSelector } from 'react-redux';

import { DEVICE_WRITE_FAILURE } from '../../constants/notices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePrepareSignOut, useSession, useSignOut } from '../../hooks/useSession';
import { selectHasEditChanges } from '../../store/draftSelectors';
import { palette } from '../../styles/theme';
import { describeSignOut } from '../../utils/describeSignOut';
import { displayToast } from '../../utils/displayToast';
import { displayWriteFailure } from '../../utils/displayWriteFailure';
import ConfirmDialog from '../ui/ConfirmDialog';
import ListRow from '../ui/ListRow';

const SYNCING_DESCRIPTION = { hasLoss: false, message: 'Syncing your builds first…' };

/** Its dialog is open from the last sync until the user signs out or cancels. */
export default function SignOutRow() {
  const preparation = usePrepareSignOut();
  const signOut = useSignOut();
  const isOnline = useIsOnline();
  const isExpired = useSession().status === 'expired';
  const hasEditChanges = useSelector(selectHasEditChanges);
  const { hasLoss, message } = preparation.isSuccess
    ? describeSignOut(preparation.data, { isOnline, isExpired, hasEditChanges })
    : SYNCING_DESCRIPTION;

  function closeDialog() {
    preparation.reset();
    signOut.reset();
  }

  // Success unmounts this row, which would cancel the callbacks of `mutate`.
  async function confirmSignOut() {
    try {
      await signOut.mutateAsync();
      displayToast('Signed out');
    } catch {
      // The dialog shows `signOut.isError`.
    }
  }

  return (
    <>
      <ListRow
        aria-label="Sign out"
        icon="logout"
        iconColor={palette.secondary}
        title="Sign out"
        onPress={() => preparation.mutate(undefined, { onError: displayWriteFailure })}
      />
      {(preparation.isPending || preparation.isSuccess) && (
        <ConfirmDialog
          title={hasLoss ? 'Some changes aren’t in your account' : 'Sign out of this device?'}
          message={message}
          confirmLabel={hasLoss ? 'Sign out anyway' : 'Yes, sign out'}
          isDestructive={hasLoss}
          isBusy={preparation.isPending || signOut.isPending}
          error={signOut.isError && DEVICE_WRITE_FAILURE}
          onConfirm={confirmSignOut}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
