import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { requestSignInCode } from '../services/api/authApi';
import { getCurrentOwnerId } from '../services/database/accountRepository';
import { listPendingIds } from '../services/database/buildRepository';
import { countConflicts } from '../services/database/conflictRepository';
import { selectSession } from '../store/sessionSlice';
import { useRuntime } from './useRuntime';

async function countUnsyncedData(connection) {
  const ownerId = await getCurrentOwnerId(connection);
  return {
    unsyncedCount: (await listPendingIds(connection, ownerId)).length,
    conflictCount: await countConflicts(connection, ownerId),
  };
}

/**
 * While the status is `expired`, the account's builds stay visible and editable but do not sync.
 *
 * @returns {{status: 'signed_out' | 'signed_in' | 'expired', email: string | null}}
 */
export function useSession() {
  const session = useSelector(selectSession);
  if (!session) return { status: 'signed_out', email: null };
  return { status: session.accessToken ? 'signed_in' : 'expired', email: session.email };
}

/** Mutation that takes an email address and has a sign-in code sent to it. */
export function useRequestCode() {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (email) => requestSignInCode(api, email) });
}

/** Mutation that takes `{email, code}`, signs in and starts a sync. */
export function useVerifyCode() {
  return useMutation({ mutationFn: useRuntime().sessionManager.signIn });
}

/** Mutation that tries a last sync, and resolves to the `{unsyncedCount, conflictCount}` left. */
export function usePrepareSignOut() {
  const { database, syncEngine } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      await syncEngine.requestSync();
      return database.read(countUnsyncedData);
    },
  });
}

/** Mutation that removes the account's data from the device. Run `usePrepareSignOut` first. */
export function useSignOut() {
  return useMutation({ mutationFn: useRuntime().sessionManager.signOut });
}

/** Mutation that deletes the account on the server and keeps its builds as guest builds. */
export function useDeleteAccountData() {
  return useMutation({ mutationFn: useRuntime().sessionManager.deleteAccountData });
}
