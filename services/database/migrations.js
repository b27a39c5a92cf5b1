export const DATABASE_NAME = 'kitted.db';

/** Entry N upgrades schema version N to N + 1. Append only: a released entry never changes. */
export const MIGRATIONS = [
  `CREATE TABLE settings (
     key TEXT PRIMARY KEY,
     value_json TEXT NOT NULL
   );
   CREATE TABLE custom_games (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     normalized_name TEXT NOT NULL UNIQUE
   );`,

  `CREATE TABLE accounts (
     user_id TEXT PRIMARY KEY,
     email TEXT NOT NULL,
     sign_in_id TEXT, -- NULL unless this is the current account
     sync_cursor INTEGER NOT NULL DEFAULT 0,
     last_synced_at TEXT,
     has_upload_offer INTEGER NOT NULL
   );
   CREATE TABLE builds (
     owner_id TEXT NOT NULL,
     id TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     is_deleted INTEGER NOT NULL,
     sync_state TEXT NOT NULL CHECK (sync_state IN ('local', 'pending', 'synced')),
     rejection_code TEXT,
     summary_json TEXT,
     record_json TEXT NOT NULL,
     PRIMARY KEY (owner_id, id)
   );
   -- Covers the list and the upload queue, which then read none of the large records.
   CREATE INDEX builds_without_records ON builds
     (owner_id, is_deleted, updated_at, id, sync_state, rejection_code, summary_json);
   CREATE TABLE conflicts (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     owner_id TEXT NOT NULL,
     build_id TEXT NOT NULL,
     name TEXT NOT NULL,
     kind TEXT NOT NULL,
     record_json TEXT NOT NULL
   );
   CREATE INDEX conflicts_by_build ON conflicts (build_id);`,

  `CREATE TABLE messages (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     owner_id TEXT NOT NULL,
     build_id TEXT NOT NULL,
     role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
     text TEXT NOT NULL,
     configuration_json TEXT NOT NULL,
     created_at TEXT NOT NULL,
     status TEXT NOT NULL CHECK (status IN ('sending', 'done', 'failed')),
     failure_code TEXT,
     retry_after_seconds INTEGER
   );
   CREATE INDEX messages_by_build ON messages (build_id);`,
];

/**
 * Applies the missing migrations in one transaction. Rejects, changing nothing, when a newer
 * release wrote the database.
 *
 * @param {import('./createDatabase').Database} database
 */
export function migrateDatabase(database) {
  return database.write(async (connection) => {
    const { user_version: schemaVersion } = await connection.getFirstAsync('PRAGMA user_version');
    if (schemaVersion > MIGRATIONS.length) {
      throw new Error(
        `Database schema version ${schemaVersion} exceeds the supported ${MIGRATIONS.length}`,
      );
    }
    for (let index = schemaVersion; index < MIGRATIONS.length; index += 1) {
      await connection.execAsync(MIGRATIONS[index]);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    }
  });
}
