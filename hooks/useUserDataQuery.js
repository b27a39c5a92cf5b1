import { useQuery } from '@tanstack/react-query';

import { USER_DATA_KEY } from '../services/queryKeys';
import { useOwnerId } from './useOwnerId';
import { useRuntime } from './useRuntime';

/**
 * Queries SQLite for the current account. The owner is part of the key and unobserved results are
 * dropped, so one account's data is never returned under another.
 *
 * @param {unknown[]} key
 * @param {(connection: object, ownerId: string) => Promise<unknown>} readData
 */
export function useUserDataQuery(key, readData) {
  const { database } = useRuntime();
  const ownerId = useOwnerId();
  return useQuery({
    queryKey: [...USER_DATA_KEY, ownerId, ...key],
    queryFn: () => database.read((connection) => readData(connection, ownerId)),
    gcTime: 0,
  });
}
