import { useState } from 'react';

import { useDeleteAccountData, useSession } from '../../hooks/useSession';
import { getErrorCode } from '../../services/api/ApiError';
import { palette } from '../../styles/theme';
import { describeError } from '../../utils/describeError';
import { displayToast } from '../../utils/displayToast';
import ConfirmDialog from '../ui/ConfirmDialog';
import ListRow from '../ui/ListRow';

export default function DeleteAccountRow({ onSignIn }) {
  const { status, email } = useSession();
  const deletion = useDeleteAccountData();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    deletion.reset();
  }

  // Success unmounts this row, which would cancel the callbacks of `mutate`.
  async function confirmDeletion() {
    try {
      await deletion.mutateAsync();
      displayToast('Your account data has been deleted');
    } catch {
      // The dialog shows `deletion.error`.
    }
  }

  const expiredDialog = {
    title: 'Sign in first',
    message: 'Your sign-in has expired. Sign in again to show it’s you, then delete your data.',
    confirmLabel: 'Go to sign in',
    onConfirm() {
      closeDialog();
      onSignIn();
    },
  };
  const deletionDialog = {
    title: 'Delete your account data?',
    message: `We’ll delete ${email} and its synced builds from our server, and sign you out everywhere. You can’t undo this. Builds already on your devices stay there until you delete them.`,
    confirmLabel: 'Delete my data',
    isDestructive: true,
    isBusy: deletion.isPending,
    error: deletion.isError && describeError(getErrorCode(deletion.error)),
    onConfirm: confirmDeletion,
  };

  return (
    <>
      <ListRow
        aria-label="Delete account data"
        icon="delete"
        iconColor={palette.error}
        title="Delete account data"
        titleTone="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          {...(status === 'expired' ? expiredDialog : deletionDialog)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
