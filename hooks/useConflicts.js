import { useMutation } from '@tanstack/react-query';

import { listConflicts } from '../services/database/conflictRepository';
import { useRuntime } from './useRuntime';
import { useUserDataQuery } from './useUserDataQuery';

/** Query for the unresolved `Conflict` list, including conflicts of deleted builds. */
export function useConflicts() {
  return useUserDataQuery(['conflicts'], listConflicts);
}

/** Mutation from a conflict's id to the new build that holds the losing edit. */
export function useKeepConflictAsCopy() {
  return useMutation({ mutationFn: useRuntime().buildService.keepConflictAsCopy });
}

/** Mutation that takes a conflict's id and discards the losing edit. */
export function useDismissConflict() {
  return useMutation({ mutationFn: useRuntime().buildService.dismissConflict });
}
