import { GUEST_OWNER_ID } from './accountRepository';

/**
 * @typedef {object} ChatMessage
 * @property {string} id
 * @property {string} buildId a saved build's id, or the draft's
 * @property {'user' | 'assistant'} role
 * @property {string} text
 * @property {import('../../utils/buildConfiguration').BuildConfiguration} configuration
 * @property {string} createdAt
 * @property {'sending' | 'done' | 'failed'} status
 * @property {string | null} failureCode an ApiError code, `interrupted` or `storage_error`
 * @property {number | null} retryAfterSeconds
 */

const COLUMNS = `id, build_id AS buildId, role, text, created_at AS createdAt, status,
  failure_code AS failureCode, retry_after_seconds AS retryAfterSeconds,
  configuration_json AS configurationJson`;
const THREAD_CONDITION = `owner_id IN ('${GUEST_OWNER_ID}', ?) AND build_id = ?`;

function parseMessage({ configurationJson, ...columns }) {
  return { ...columns, configuration: JSON.parse(configurationJson) };
}

/** @returns {Promise<ChatMessage[]>} oldest first */
export async function listMessages(connection, ownerId, buildId) {
  const rows = await connection.getAllAsync(
    `SELECT ${COLUMNS} FROM messages WHERE ${THREAD_CONDITION} ORDER BY position`,
    [ownerId, buildId],
  );
  return rows.map(parseMessage);
}

/** Returns true if the thread has a message of `ownerId` itself, as opposed to a guest's. */
export async function hasOwnMessages(connection, ownerId, buildId) {
  const row = await connection.getFirstAsync(
    'SELECT 1 FROM messages WHERE owner_id = ? AND build_id = ?',
    [ownerId, buildId],
  );
  return Boolean(row);
}

/** @returns {Promise<(ChatMessage & {ownerId: string}) | null>} */
export async function getMessage(connection, id) {
  const row = await connection.getFirstAsync(
    `SELECT ${COLUMNS}, owner_id AS ownerId FROM messages WHERE id = ?`,
    [id],
  );
  return row && parseMessage(row);
}

/** Puts the message at the end of its thread, replacing any message with the same id. */
export function appendMessage(connection, message) {
  const { id, ownerId, buildId, role, text, configuration, createdAt, status } = message;
  return connection.runAsync(
    `INSERT OR REPLACE INTO messages
       (id, owner_id, build_id, role, text, configuration_json, created_at, status)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, ownerId, buildId, role, text, JSON.stringify(configuration), createdAt, status],
  );
}

/** Records that the message has been answered. */
export function markMessageDone(connection, id) {
  return connection.runAsync("UPDATE messages SET status = 'done' WHERE id = ?", [id]);
}

/** Records why the message got no reply. */
export function markMessageFailed(connection, id, { failureCode, retryAfterSeconds }) {
  return connection.runAsync(
    "UPDATE messages SET status = 'failed', failure_code = ?, retry_after_seconds = ? WHERE id = ?",
    [failureCode, retryAfterSeconds, id],
  );
}

/** Fails the messages whose requests ended with the previous process. */
export function failInterruptedMessages(connection) {
  return connection.runAsync(
    "UPDATE messages SET status = 'failed', failure_code = 'interrupted' WHERE status = 'sending'",
  );
}

/** Reassigns a thread. `source` and `target` are `{ownerId, buildId}`. */
export function moveThread(connection, source, target) {
  return connection.runAsync(
    `UPDATE messages SET owner_id = ?, build_id = ? WHERE ${THREAD_CONDITION}`,
    [target.ownerId, target.buildId, source.ownerId, source.buildId],
  );
}

/** Removes the thread that `ownerId` sees for the build. */
export function deleteThread(connection, ownerId, buildId) {
  return connection.runAsync(`DELETE FROM messages WHERE ${THREAD_CONDITION}`, [ownerId, buildId]);
}

/** Removes the threads of drafts that were replaced without being saved. */
export function deleteOrphanedThreads(connection, draftId) {
  return connection.runAsync(
    `DELETE FROM messages
     WHERE build_id <> ? AND build_id NOT IN (SELECT id FROM builds WHERE NOT is_deleted)`,
    [draftId],
  );
}
