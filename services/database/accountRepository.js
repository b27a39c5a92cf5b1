import { getSetting, putSetting } from './settingsRepository';

const DELETION_NOTICE_KEY = 'hasDeletionNotice';
const getUploadDeclinedKey = (userId) => `hasDeclinedUpload:${userId}`;

/** The `owner_id` of rows that belong to no account. They are visible under every account. */
export const GUEST_OWNER_ID = 'guest';

/**
 * Returns the account that is signed in or whose session has expired, or null for a guest.
 *
 * @returns {Promise<{userId: string, email: string, signInId: string, syncCursor: number,
 *   lastSyncedAt: string | null, hasUploadOffer: 0 | 1} | null>}
 */
export function getCurrentAccount(connection) {
  return connection.getFirstAsync(
    `SELECT user_id AS userId, email, sign_in_id AS signInId, sync_cursor AS syncCursor,
            last_synced_at AS lastSyncedAt, has_upload_offer AS hasUploadOffer
     FROM accounts WHERE sign_in_id IS NOT NULL`,
  );
}

/** Returns the `owner_id` for new rows. */
export async function getCurrentOwnerId(connection) {
  return (await getCurrentAccount(connection))?.userId ?? GUEST_OWNER_ID;
}

/** Returns false once `session` has been signed out or replaced by another sign-in. */
export async function isCurrentSession(connection, session) {
  return (await getCurrentAccount(connection))?.signInId === session.signInId;
}

/** Returns the user ids that `email` had before it became `userId`. */
export async function listPreviousUserIds(connection, { userId, email }) {
  const rows = await connection.getAllAsync(
    'SELECT user_id FROM accounts WHERE email = ? AND user_id <> ?',
    [email, userId],
  );
  return rows.map((row) => row.user_id);
}

/** Makes the account current and resets its cursor. `hasUploadOffer` applies to a new row only. */
export async function activateAccount(connection, { userId, email, signInId }, hasUploadOffer) {
  await connection.runAsync('UPDATE accounts SET sign_in_id = NULL');
  await connection.runAsync(
    `INSERT INTO accounts (user_id, email, sign_in_id, has_upload_offer) VALUES (?, ?, ?, ?)
     ON CONFLICT (user_id) DO UPDATE SET sign_in_id = excluded.sign_in_id, sync_cursor = 0`,
    [userId, email, signInId, Number(hasUploadOffer)],
  );
}

/** Stores the revision up to which the account's builds have been pulled. */
export function setSyncCursor(connection, userId, cursor) {
  return connection.runAsync('UPDATE accounts SET sync_cursor = ? WHERE user_id = ?', [
    cursor,
    userId,
  ]);
}

/** Stores the time of the last completed sync. */
export function setLastSyncedAt(connection, userId, timestamp) {
  return connection.runAsync('UPDATE accounts SET last_synced_at = ? WHERE user_id = ?', [
    timestamp,
    userId,
  ]);
}

/** Records that the offer to upload guest builds has been answered. */
export function clearUploadOffer(connection, userId) {
  return connection.runAsync('UPDATE accounts SET has_upload_offer = 0 WHERE user_id = ?', [
    userId,
  ]);
}

/** Records a declined upload offer outside the account's row, which sign-out removes. */
export function markUploadDeclined(connection, userId) {
  return putSetting(connection, getUploadDeclinedKey(userId), true);
}

/** Returns true if `userId` has ever declined the upload offer on this device. */
export async function hasDeclinedUpload(connection, userId) {
  return Boolean(await getSetting(connection, getUploadDeclinedKey(userId)));
}

/** Stores whether the user has yet to acknowledge that another device deleted the account. */
export function setDeletionNotice(connection, hasNotice) {
  return putSetting(connection, DELETION_NOTICE_KEY, hasNotice);
}

/** Returns the value that `setDeletionNotice` stored, or false. */
export async function hasDeletionNotice(connection) {
  return Boolean(await getSetting(connection, DELETION_NOTICE_KEY));
}

/** Removes the account with its cursor, builds, conflicts and chats. */
export async function deleteAccount(connection, userId) {
  for (const table of ['builds', 'conflicts', 'messages']) {
    await connection.runAsync(`DELETE FROM ${table} WHERE owner_id = ?`, [userId]);
  }
  await connection.runAsync('DELETE FROM accounts WHERE user_id = ?', [userId]);
}
