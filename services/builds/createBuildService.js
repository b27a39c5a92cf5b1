import { randomUUID } from 'expo-crypto';

import { BUILD_NAME_LIMITS } from '../../utils/validateName';
import {
  clearUploadOffer,
  getCurrentOwnerId,
  GUEST_OWNER_ID,
  markUploadDeclined,
} from '../database/accountRepository';
import {
  deleteRecord,
  findVisibleRow,
  getSavedBuild,
  listBuildIds,
  listBuildSummaries,
} from '../database/buildRepository';
import { deleteConflict } from '../database/conflictRepository';
import { deleteThread, moveThread } from '../database/messageRepository';
import { createEditVersion } from '../sync/mergeRules';
import { assignGuestBuild, putLocalRecord } from './buildOwnership';
import { createCopyName } from './createCopyName';

function normalizeName(name) {
  const { minLength, maxLength } = BUILD_NAME_LIMITS;
  const trimmedName = name.trim();
  const length = [...trimmedName].length;
  if (length < minLength || length > maxLength) {
    throw new RangeError(`name must have ${minLength} to ${maxLength} code points, got ${length}`);
  }
  return trimmedName;
}

async function requireVisibleRow(connection, ownerId, id) {
  const row = await findVisibleRow(connection, ownerId, id);
  if (!row) throw new Error(`No saved build has id ${id}`);
  return row;
}

async function assignGuestBuilds(connection, ownerId, buildIds) {
  if (ownerId === GUEST_OWNER_ID) throw new Error('Uploading guest builds requires an account');
  for (const buildId of buildIds) await assignGuestBuild(connection, buildId, ownerId);
}

/**
 * The user's changes to saved builds. Each is one transaction that rejects if it was not stored,
 * and resolves after `onChange` has.
 */
export function createBuildService({ database, deviceId, getTimeMs, onChange }) {
  const createVersion = (previousRecord) =>
    createEditVersion(previousRecord, { deviceId, timeMs: getTimeMs() });

  async function writeChange(task) {
    const result = await database.write(async (connection) =>
      task(connection, await getCurrentOwnerId(connection)),
    );
    await onChange();
    return result;
  }

  async function storeBuild(connection, ownerId, record) {
    await putLocalRecord(connection, ownerId, { ...record, name: normalizeName(record.name) });
    return getSavedBuild(connection, ownerId, record.id);
  }

  function insertBuild(connection, ownerId, fields) {
    const version = createVersion(null);
    const identity = { id: randomUUID(), createdAt: version.updatedAt, deleted: false };
    return storeBuild(connection, ownerId, { ...fields, ...identity, ...version });
  }

  function updateBuild(connection, { ownerId, record }, fields) {
    return storeBuild(connection, ownerId, { ...record, ...fields, ...createVersion(record) });
  }

  async function insertCopy(connection, ownerId, record) {
    const summaries = await listBuildSummaries(connection, await getCurrentOwnerId(connection));
    const usedNames = new Set(summaries.map((summary) => summary.name));
    const name = createCopyName(record.name, usedNames, BUILD_NAME_LIMITS.maxLength);
    return insertBuild(connection, ownerId, { ...record, name });
  }

  return {
    /**
     * Updates the build that `editOrigin` names if it is unchanged since, and otherwise creates
     * a build with a new id. The draft's chat thread moves to the result.
     */
    saveBuild: ({ draftId, name, content, editOrigin }) =>
      writeChange(async (connection, ownerId) => {
        const originRow = editOrigin && (await findVisibleRow(connection, ownerId, editOrigin.id));
        const isUpdate = Boolean(originRow) && originRow.record.updatedAt === editOrigin.updatedAt;
        const build = isUpdate
          ? await updateBuild(connection, originRow, { ...content, name })
          : await insertBuild(connection, ownerId, { ...content, name });

        const target = { ownerId: build.ownerId ?? GUEST_OWNER_ID, buildId: build.id };
        await moveThread(connection, { ownerId, buildId: draftId }, target);
        return { build, wasSavedAsCopy: Boolean(editOrigin) && !isUpdate };
      }),

    renameBuild: ({ id, name }) =>
      writeChange(async (connection, ownerId) => {
        const row = await requireVisibleRow(connection, ownerId, id);
        const build = await updateBuild(connection, row, { name });
        return { build, previousUpdatedAt: row.record.updatedAt };
      }),

    /** The copy has the original's owner, so a guest build is never uploaded through its copy. */
    duplicateBuild: (id) =>
      writeChange(async (connection, ownerId) => {
        const row = await requireVisibleRow(connection, ownerId, id);
        return insertCopy(connection, row.ownerId, row.record);
      }),

    deleteBuild: (id) =>
      writeChange(async (connection, ownerId) => {
        const row = await findVisibleRow(connection, ownerId, id);
        if (!row) return;

        await deleteThread(connection, ownerId, id);
        if (row.ownerId === GUEST_OWNER_ID) {
          await deleteRecord(connection, GUEST_OWNER_ID, id);
        } else {
          const tombstone = { id, deleted: true, ...createVersion(row.record) };
          await putLocalRecord(connection, ownerId, tombstone);
        }
      }),

    uploadGuestBuild: (id) =>
      writeChange((connection, ownerId) => assignGuestBuilds(connection, ownerId, [id])),

    uploadAllGuestBuilds: () =>
      writeChange(async (connection, ownerId) => {
        const buildIds = await listBuildIds(connection, GUEST_OWNER_ID);
        await assignGuestBuilds(connection, ownerId, buildIds);
        await clearUploadOffer(connection, ownerId);
      }),

    declineUploadOffer: () =>
      writeChange(async (connection, ownerId) => {
        await clearUploadOffer(connection, ownerId);
        await markUploadDeclined(connection, ownerId);
      }),

    /** Resolves to the copy, or to null if the conflict holds no content. */
    keepConflictAsCopy: (conflictId) =>
      writeChange(async (connection) => {
        const conflict = await deleteConflict(connection, conflictId);
        if (!conflict || conflict.losingRecord.deleted) return null;
        return insertCopy(connection, conflict.ownerId, conflict.losingRecord);
      }),

    dismissConflict: (conflictId) =>
      writeChange(async (connection) => {
        await deleteConflict(connection, conflictId);
      }),
  };
}
