import { getCurrentOwnerId, GUEST_OWNER_ID } from '../database/accountRepository';
import { getRecord, listBuildIds, listPendingIds } from '../database/buildRepository';
import { countConflicts } from '../database/conflictRepository';
import { hasOwnMessages } from '../database/messageRepository';

/**
 * @typedef {object} SignOutImpact What signing out would remove from the device, and leave on it.
 * @property {number} accountBuildCount
 * @property {number} guestBuildCount
 * @property {number} unsyncedCount
 * @property {number} conflictCount
 * @property {boolean} isAccountDraft the draft was saved as, or is an edit of, an account's build
 * @property {boolean} hasDraftMessages the account has messages in the draft's thread
 */

/**
 * @param {import('../../store/draftSlice').Draft} draft
 * @returns {Promise<SignOutImpact>}
 */
export async function getSignOutImpact(connection, draft) {
  const ownerId = await getCurrentOwnerId(connection);
  const draftBuildId = draft.editOrigin?.id ?? draft.savedBuildId;
  return {
    accountBuildCount: (await listBuildIds(connection, ownerId)).length,
    guestBuildCount: (await listBuildIds(connection, GUEST_OWNER_ID)).length,
    unsyncedCount: (await listPendingIds(connection, ownerId)).length,
    conflictCount: await countConflicts(connection, ownerId),
    isAccountDraft: Boolean(draftBuildId && (await getRecord(connection, ownerId, draftBuildId))),
    hasDraftMessages: await hasOwnMessages(connection, ownerId, draft.id),
  };
}
