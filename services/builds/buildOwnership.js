import { randomUUID } from 'expo-crypto';

import { deleteAccount, GUEST_OWNER_ID } from '../database/accountRepository';
import { deleteRecord, getRecord, listBuildIds, putRecords } from '../database/buildRepository';
import { moveConflicts } from '../database/conflictRepository';
import { moveThread } from '../database/messageRepository';

/** Stores a record that the server has not seen. Only an account's records await upload. */
export function putLocalRecord(connection, ownerId, record) {
  const syncState = ownerId === GUEST_OWNER_ID ? 'local' : 'pending';
  return putRecords(connection, ownerId, [record], syncState);
}

async function moveBuild(connection, source, target) {
  const record = await getRecord(connection, source.ownerId, source.buildId);
  if (!record) return;

  await deleteRecord(connection, source.ownerId, source.buildId);
  await putLocalRecord(connection, target.ownerId, { ...record, id: target.buildId });
  await moveThread(connection, source, target);
  await moveConflicts(connection, source, target);
}

/** Gives a guest build and its chat to the account, which queues it for upload. */
export function assignGuestBuild(connection, buildId, userId) {
  return moveBuild(connection, { ownerId: GUEST_OWNER_ID, buildId }, { ownerId: userId, buildId });
}

/**
 * Removes an account that no longer exists on the server, keeping its builds as guest builds.
 * They get new ids: other devices hold the old ones and may upload them to a new account.
 */
export async function convertAccountToGuest(connection, userId) {
  for (const buildId of await listBuildIds(connection, userId)) {
    const target = { ownerId: GUEST_OWNER_ID, buildId: randomUUID() };
    await moveBuild(connection, { ownerId: userId, buildId }, target);
  }
  // What remains are conflicts of deleted builds and the draft's thread.
  for (const table of ['conflicts', 'messages']) {
    await connection.runAsync(`UPDATE ${table} SET owner_id = ? WHERE owner_id = ?`, [
      GUEST_OWNER_ID,
      userId,
    ]);
  }
  await deleteAccount(connection, userId);
}
