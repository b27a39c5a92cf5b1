import { fetchBuildPage, putBuild } from '../api/buildsApi';
import {
  getCurrentAccount,
  isCurrentSession,
  setLastSyncedAt,
  setSyncCursor,
} from '../database/accountRepository';
import {
  getRecord,
  getRecordsById,
  listPendingIds,
  markRejected,
  putRecords,
} from '../database/buildRepository';
import { insertConflict } from '../database/conflictRepository';
import { deleteThread } from '../database/messageRepository';
import { decideMerge } from './mergeRules';

// These statuses concern one record, so the other records can still be uploaded.
const REJECTION_STATUSES = [409, 413, 422];

/** Wraps a database task so that it aborts the sync once the session is no longer current. */
function requireSession(session, task) {
  return async (connection) => {
    if (!(await isCurrentSession(connection, session))) {
      throw new Error(`Sign-in ${session.signInId} ended during the sync`);
    }
    return task(connection);
  };
}

async function mergeRecords(connection, { session, deviceId }, incomingRecords) {
  const { userId } = session;
  const ids = incomingRecords.map(({ id }) => id);
  const localRecordsById = await getRecordsById(connection, userId, ids);

  const winningRecords = [];
  for (const incomingRecord of incomingRecords) {
    const localRecord = localRecordsById.get(incomingRecord.id) ?? null;
    const decision = decideMerge(localRecord, incomingRecord, deviceId);
    if (decision === 'keep') continue;

    winningRecords.push(incomingRecord);
    if (decision === 'conflict') {
      await insertConflict(connection, userId, localRecord, incomingRecord);
    }
    if (localRecord && incomingRecord.deleted) {
      await deleteThread(connection, userId, incomingRecord.id);
    }
  }
  await putRecords(connection, userId, winningRecords, 'synced');
}

async function pullBuilds(context) {
  const { database, api, session, onPageStored } = context;
  const { syncCursor } = await database.read(requireSession(session, getCurrentAccount));

  let page = { cursor: syncCursor, hasMore: true };
  while (page.hasMore) {
    page = await fetchBuildPage(api, session.accessToken, page.cursor);
    const { builds, cursor } = page;
    await database.write(
      requireSession(session, async (connection) => {
        await mergeRecords(connection, context, builds);
        await setSyncCursor(connection, session.userId, cursor);
      }),
    );
    if (builds.length > 0) onPageStored();
  }
}

async function pushBuild(context, id) {
  const { database, api, session } = context;
  const record = await database.read(
    requireSession(session, (connection) => getRecord(connection, session.userId, id)),
  );

  let storeOutcome;
  try {
    const storedRecord = await putBuild(api, session.accessToken, record);
    storeOutcome = (connection) => mergeRecords(connection, context, [storedRecord]);
  } catch (error) {
    if (!REJECTION_STATUSES.includes(error.status)) throw error;
    storeOutcome = (connection) => markRejected(connection, session.userId, record, error.code);
  }
  await database.write(requireSession(session, storeOutcome));
}

/**
 * Pulls the account's changes, then uploads its pending records. Pulling first avoids uploading
 * records that the server already has or has superseded.
 *
 * @param {object} context
 * @param {import('../database/createDatabase').Database} context.database
 * @param {import('../api/createApiClient').ApiClient} context.api
 * @param {import('../account/createSessionManager').Session} context.session
 * @param {string} context.deviceId
 * @param {() => number} context.getTimeMs
 * @param {() => void} context.onPageStored
 */
export async function syncAccount(context) {
  const { database, session, getTimeMs } = context;
  await pullBuilds(context);

  const pendingIds = await database.read((connection) =>
    listPendingIds(connection, session.userId),
  );
  for (const id of pendingIds) await pushBuild(context, id);

  const timestamp = new Date(getTimeMs()).toISOString();
  await database.write(
    requireSession(session, (connection) => setLastSyncedAt(connection, session.userId, timestamp)),
  );
}
