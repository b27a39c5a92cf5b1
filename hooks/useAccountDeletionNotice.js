import { useMutation } from '@tanstack/react-query';

import { hasDeletionNotice, setDeletionNotice } from '../services/database/accountRepository';
import { USER_DATA_KEY } from '../services/queryKeys';
import { useRuntime } from './useRuntime';
import { useUserDataQuery } from './useUserDataQuery';

/** True from learning that another device deleted the account, until dismissal or a sign-in. */
export function useHasDeletionNotice() {
  return useUserDataQuery(['deletionNotice'], hasDeletionNotice).data ?? false;
}

/** Mutation that hides the notice permanently. */
export function useDismissDeletionNotice() {
  const { database, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => database.write((connection) => setDeletionNotice(connection, false)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: USER_DATA_KEY }),
  });
}
