import { DEVICE_WRITE_FAILURE } from '../../constants/notices';
import { usePrepareSignOut, useSignOut } from '../../hooks/useSession';
import { palette } from '../../styles/theme';
import { describeSignOutLoss } from '../../utils/describeSync';
import { displayToast } from '../../utils/displayToast';
import { displayWriteFailure } from '../../utils/displayWriteFailure';
import ConfirmDialog from '../ui/ConfirmDialog';
import ListRow from '../ui/ListRow';

const SYNCING_MESSAGE = 'Syncing your builds first…';
const SYNCED_MESSAGE =
  'Your builds are safe in your account, and come back when you sign in. Assistant chats will be deleted from this device.';

/** Its dialog is open from the last sync until the user signs out or cancels. */
export default function SignOutRow() {
  const preparation = usePrepareSignOut();
  const signOut = useSignOut();
  const lossWarning = preparation.isSuccess ? describeSignOutLoss(preparation.data) : null;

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
          title={lossWarning ? 'Some changes aren’t in your account' : 'Sign out of this device?'}
          message={preparation.isPending ? SYNCING_MESSAGE : (lossWarning ?? SYNCED_MESSAGE)}
          confirmLabel={lossWarning ? 'Sign out anyway' : 'Yes, sign out'}
          isDestructive={lossWarning !== null}
          isBusy={preparation.isPending || signOut.isPending}
          error={signOut.isError && DEVICE_WRITE_FAILURE}
          onConfirm={confirmSignOut}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
