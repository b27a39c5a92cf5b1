import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { getSignOutImpact } from '../services/account/getSignOutImpact';
import { requestSignInCode } from '../services/api/authApi';
import { selectDraft } from '../store/draftSelectors';
import { draftReplaced } from '../store/draftSlice';
import { selectSession } from '../store/sessionSlice';
import { useRuntime } from './useRuntime';

function readSignOutImpact({ database, store }) {
  return database.read((connection) => getSignOutImpact(connection, selectDraft(store.getState())));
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

/** Mutation that tries a last sync, and resolves to the `SignOutImpact`. */
export function usePrepareSignOut() {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: async () => {
      await runtime.syncEngine.requestSync();
      return readSignOutImpact(runtime);
    },
  });
}

/**
 * Mutation that removes the account's data from the device, including a draft that holds one of
 * its builds. Run `usePrepareSignOut` first.
 */
export function useSignOut() {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const { isAccountDraft } = await readSignOutImpact(runtime);
      await runtime.sessionManager.signOut();
      if (isAccountDraft) runtime.store.dispatch(draftReplaced({}));
    },
  });
}

/** Mutation that deletes the account on the server and keeps its builds as guest builds. */
export function useDeleteAccountData() {
  return useMutation({ mutationFn: useRuntime().sessionManager.deleteAccountData });
}
