import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from './createDatabase';
import { DATABASE_NAME } from './migrations';

/** @returns {Promise<import('./createDatabase').Database>} */
export async function openDatabase() {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return createDatabase(connection);
}
