import { GUEST_OWNER_ID } from './accountRepository';

/**
 * An edit of this device that lost to a concurrent one. With the kind `delete_overridden` the
 * losing edit was a deletion, so there is no content to keep as a copy.
 *
 * @typedef {object} Conflict
 * @property {number} id
 * @property {string} buildId
 * @property {string} name
 * @property {'edited_elsewhere' | 'deleted_elsewhere' | 'delete_overridden'} kind
 * @property {import('../api/buildsApi').BuildRecord} losingRecord
 */

function classifyConflict(losingRecord, winningRecord) {
  if (losingRecord.deleted) return 'delete_overridden';
  return winningRecord.deleted ? 'deleted_elsewhere' : 'edited_elsewhere';
}

/** Keeps `losingRecord` until the user resolves the conflict. */
export function insertConflict(connection, ownerId, losingRecord, winningRecord) {
  return connection.runAsync(
    'INSERT INTO conflicts (owner_id, build_id, name, kind, record_json) VALUES (?, ?, ?, ?, ?)',
    [
      ownerId,
      losingRecord.id,
      losingRecord.name ?? winningRecord.name,
      classifyConflict(losingRecord, winningRecord),
      JSON.stringify(losingRecord),
    ],
  );
}

/** @returns {Promise<Conflict[]>} the owner's and the guest conflicts, newest first */
export async function listConflicts(connection, ownerId) {
  const rows = await connection.getAllAsync(
    `SELECT id, build_id AS buildId, name, kind, record_json AS recordJson FROM conflicts
     WHERE owner_id IN (?, ?) ORDER BY id DESC`,
    [GUEST_OWNER_ID, ownerId],
  );
  return rows.map(({ recordJson, ...columns }) => ({
    ...columns,
    losingRecord: JSON.parse(recordJson),
  }));
}

/** Counts the owner's own conflicts. */
export async function countConflicts(connection, ownerId) {
  const { conflictCount } = await connection.getFirstAsync(
    'SELECT count(*) AS conflictCount FROM conflicts WHERE owner_id = ?',
    [ownerId],
  );
  return conflictCount;
}

/** Removes the conflict and returns `{ownerId, losingRecord}`, or null if it does not exist. */
export async function deleteConflict(connection, id) {
  const row = await connection.getFirstAsync(
    'SELECT owner_id, record_json FROM conflicts WHERE id = ?',
    [id],
  );
  await connection.runAsync('DELETE FROM conflicts WHERE id = ?', [id]);
  return row && { ownerId: row.owner_id, losingRecord: JSON.parse(row.record_json) };
}

/** Reassigns a build's conflicts. `source` and `target` are `{ownerId, buildId}`. */
export function moveConflicts(connection, source, target) {
  return connection.runAsync(
    'UPDATE conflicts SET owner_id = ?, build_id = ? WHERE owner_id = ? AND build_id = ?',
    [target.ownerId, target.buildId, source.ownerId, source.buildId],
  );
}
