import { useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

/** Returns true while the latest draft exists only in memory, because storing it failed. */
export function useHasDraftWriteFailed() {
  const { hasWriteFailed } = useRuntime().draftWriter;
  return useSyncExternalStore(hasWriteFailed.subscribe, hasWriteFailed.getValue);
}
