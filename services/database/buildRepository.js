import { GUEST_OWNER_ID } from './accountRepository';

/**
 * @typedef {import('../api/buildsApi').BuildRecord} BuildRecord
 * @typedef {'local' | 'pending' | 'synced' | 'conflict'} SyncState
 * @typedef {{syncState: SyncState, rejectionCode: string | null}} SyncFields
 * @typedef {BuildRecord & SyncFields & {ownerId: string | null}} SavedBuild
 * @typedef {ReturnType<typeof summarizeBuild> & SyncFields} SavedBuildSummary
 */

const SYNC_COLUMNS = `rejection_code AS rejectionCode,
  CASE WHEN EXISTS (
    SELECT 1 FROM conflicts WHERE build_id = builds.id AND owner_id = builds.owner_id
  ) THEN 'conflict' ELSE sync_state END AS syncState`;
const VISIBLE_CONDITION = `owner_id IN ('${GUEST_OWNER_ID}', ?) AND NOT is_deleted`;

function summarizeBuild({ id, name, tier, totalPence, updatedAt, input, parts }) {
  return {
    id,
    name,
    tier,
    totalPence,
    updatedAt,
    resolution: input.resolution,
    gameCount: input.gameIds.length,
    caseSpecs: parts.case.specs,
    hasGpu: Boolean(parts.gpu),
  };
}

/** @returns {Promise<SavedBuildSummary[]>} the owner's and the guest builds, newest first */
export async function listBuildSummaries(connection, ownerId) {
  const rows = await connection.getAllAsync(
    `SELECT summary_json AS summaryJson, ${SYNC_COLUMNS} FROM builds
     WHERE ${VISIBLE_CONDITION} ORDER BY updated_at DESC, id`,
    [ownerId],
  );
  return rows.map(({ summaryJson, ...syncFields }) => ({
    ...JSON.parse(summaryJson),
    ...syncFields,
  }));
}

/** Returns `{ownerId, record, syncState, rejectionCode}` if `ownerId` can see the build, or null. */
export async function findVisibleRow(connection, ownerId, id) {
  const row = await connection.getFirstAsync(
    `SELECT owner_id AS ownerId, record_json AS recordJson, ${SYNC_COLUMNS} FROM builds
     WHERE ${VISIBLE_CONDITION} AND id = ?`,
    [ownerId, id],
  );
  if (!row) return null;

  const { recordJson, ...columns } = row;
  return { ...columns, record: JSON.parse(recordJson) };
}

/** @returns {Promise<SavedBuild | null>} */
export async function getSavedBuild(connection, ownerId, id) {
  const row = await findVisibleRow(connection, ownerId, id);
  if (!row) return null;

  const { record, ...columns } = row;
  return { ...record, ...columns, ownerId: row.ownerId === GUEST_OWNER_ID ? null : row.ownerId };
}

/** @returns {Promise<Map<string, BuildRecord>>} the owner's own records, tombstones included */
export async function getRecordsById(connection, ownerId, ids) {
  const rows = await connection.getAllAsync(
    `SELECT id, record_json FROM builds WHERE owner_id = ? AND id IN (${ids.map(() => '?').join()})`,
    [ownerId, ...ids],
  );
  return new Map(rows.map((row) => [row.id, JSON.parse(row.record_json)]));
}

/** @returns {Promise<BuildRecord | null>} the owner's own record, which can be a tombstone */
export async function getRecord(connection, ownerId, id) {
  return (await getRecordsById(connection, ownerId, [id])).get(id) ?? null;
}

/**
 * Inserts or replaces the records, which clears any rejection. A page of records is one statement,
 * because each statement costs several round trips to the SQLite thread.
 */
export async function putRecords(connection, ownerId, records, syncState) {
  if (records.length === 0) return;
  await connection.runAsync(
    `INSERT OR REPLACE INTO builds
       (owner_id, id, updated_at, is_deleted, sync_state, summary_json, record_json)
     VALUES ${records.map(() => '(?, ?, ?, ?, ?, ?, ?)').join()}`,
    records.flatMap((record) => [
      ownerId,
      record.id,
      record.updatedAt,
      Number(record.deleted),
      syncState,
      record.deleted ? null : JSON.stringify(summarizeBuild(record)),
      JSON.stringify(record),
    ]),
  );
}

/** Removes the row without leaving a tombstone. */
export function deleteRecord(connection, ownerId, id) {
  return connection.runAsync('DELETE FROM builds WHERE owner_id = ? AND id = ?', [ownerId, id]);
}

/** Returns the ids of the owner's own builds, without tombstones. */
export async function listBuildIds(connection, ownerId) {
  const rows = await connection.getAllAsync(
    'SELECT id FROM builds WHERE owner_id = ? AND NOT is_deleted',
    [ownerId],
  );
  return rows.map(({ id }) => id);
}

/** Returns the ids to upload. Tombstones come first, as they make room under the build limit. */
export async function listPendingIds(connection, ownerId) {
  const rows = await connection.getAllAsync(
    `SELECT id FROM builds WHERE owner_id = ? AND sync_state = 'pending'
     ORDER BY is_deleted DESC, rejection_code IS NOT NULL, updated_at`,
    [ownerId],
  );
  return rows.map(({ id }) => id);
}

/** Queues all of the owner's records for upload. */
export function markAllPending(connection, ownerId) {
  return connection.runAsync("UPDATE builds SET sync_state = 'pending' WHERE owner_id = ?", [
    ownerId,
  ]);
}

/** Stores why the server refused `record`, unless the build has been edited since. */
export function markRejected(connection, ownerId, record, rejectionCode) {
  return connection.runAsync(
    'UPDATE builds SET rejection_code = ? WHERE owner_id = ? AND id = ? AND updated_at = ?',
    [rejectionCode, ownerId, record.id, record.updatedAt],
  );
}
