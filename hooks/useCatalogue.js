import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

/**
 * Reads the catalogue without starting a request. `catalogueIndex` keeps its identity until the
 * version changes. `isStale` is true offline and after a failed refresh.
 *
 * @returns {{
 *   catalogueIndex: import('../recommender/indexCatalogue').CatalogueIndex | null,
 *   status: 'loading' | 'ready' | 'unavailable',
 *   isStale: boolean,
 *   refresh: () => Promise<unknown>,
 * }}
 */
export function useCatalogue() {
  const { catalogueQuery } = useRuntime();
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useQuery({ ...catalogueQuery, enabled: false });
  const refresh = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);

  const statusWithoutData = isError ? 'unavailable' : 'loading';
  return {
    catalogueIndex: data ?? null,
    status: data ? 'ready' : statusWithoutData,
    isStale: !isOnline || isError,
    refresh,
  };
}
