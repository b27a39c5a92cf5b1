import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getCurrentAccount } from '../services/database/accountRepository';
import { useRuntime } from './useRuntime';
import { useUserDataQuery } from './useUserDataQuery';

/**
 * `errorCode` is the last sync's ApiError code or `storage_error`, and null unless it failed.
 *
 * @returns {{isSyncing: boolean, errorCode: string | null, lastSyncedAt: string | null}}
 */
export function useSyncStatus() {
  const { status } = useRuntime().syncEngine;
  const { isSyncing, errorCode } = useSyncExternalStore(status.subscribe, status.getValue);
  const { data: account } = useUserDataQuery(['account'], getCurrentAccount);
  return { isSyncing, errorCode, lastSyncedAt: account?.lastSyncedAt ?? null };
}

/** Mutation that syncs, and rejects if the sync failed. */
export function useSyncNow() {
  const { syncEngine } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const error = await syncEngine.requestSync();
      if (error) throw error;
    },
  });
}
