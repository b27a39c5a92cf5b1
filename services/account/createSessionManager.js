import { randomUUID } from 'expo-crypto';

import { deleteServerAccount, revokeSession, verifySignInCode } from '../api/authApi';
import { convertAccountToGuest } from '../builds/buildOwnership';
import {
  activateAccount,
  deleteAccount,
  getCurrentAccount,
  GUEST_OWNER_ID,
  hasDeclinedUpload,
  isCurrentSession,
  listPreviousUserIds,
  setDeletionNotice,
} from '../database/accountRepository';
import { listBuildIds, markAllPending } from '../database/buildRepository';

/**
 * @typedef {object} Session
 * @property {string} userId
 * @property {string} email
 * @property {string} signInId links the token to the database's current account; new per sign-in
 * @property {string | null} accessToken null once the session has expired
 * @property {string | null} expiresAt
 */

function createExpiredSession({ userId, email, signInId }) {
  return { userId, email, signInId, accessToken: null, expiresAt: null };
}

/**
 * The database decides which account is current, so a token that outlived an uninstall is
 * ignored. Expiry is left to the server, because the device's clock can be wrong.
 *
 * @returns {Promise<Session | null>}
 */
export async function restoreSession({ database, sessionStore }) {
  const account = await database.read(getCurrentAccount);
  if (!account) return null;

  const storedSession = await sessionStore
    .read()
    .then(JSON.parse)
    .catch(() => null);
  const hasToken = storedSession?.signInId === account.signInId;
  return hasToken ? storedSession : createExpiredSession(account);
}

async function storeSignIn(connection, session) {
  for (const deletedUserId of await listPreviousUserIds(connection, session)) {
    await convertAccountToGuest(connection, deletedUserId);
  }
  const guestBuildIds = await listBuildIds(connection, GUEST_OWNER_ID);
  const hasDeclined = await hasDeclinedUpload(connection, session.userId);
  await activateAccount(connection, session, guestBuildIds.length > 0 && !hasDeclined);
  await setDeletionNotice(connection, false);
  // The server may have been restored from a backup that lacks some of these records.
  await markAllPending(connection, session.userId);
}

/** Signs in and out, keeping the database, the token store and `setSession` in step. */
export function createSessionManager({ database, api, sessionStore, getSession, setSession }) {
  // A token that cannot be cleared is harmless: restoreSession or the server refuses it.
  const clearToken = () => sessionStore.clear().catch(() => {});
  // A sync can get `account_deleted` before this device's own deletion request has returned.
  let isDeletingAccount = false;

  async function removeDeletedAccount(connection, userId) {
    await convertAccountToGuest(connection, userId);
    await setDeletionNotice(connection, !isDeletingAccount);
  }

  async function endSession(session, removeAccount) {
    const wasCurrent = await database.write(async (connection) => {
      const isCurrent = await isCurrentSession(connection, session);
      if (isCurrent) await removeAccount(connection, session.userId);
      return isCurrent;
    });
    if (!wasCurrent) return;
    setSession(null);
    await clearToken();
  }

  async function expireSession(session) {
    if (getSession() !== session) return;
    setSession(createExpiredSession(session));
    await clearToken();
  }

  /** Handles the 401 `error` of a request made with `session`. Never rejects. */
  async function handleUnauthorized(session, error) {
    if (error.code !== 'account_deleted') return expireSession(session);
    // If the conversion fails, the next sign-in repeats it on seeing a new userId.
    return endSession(session, removeDeletedAccount).catch(() => expireSession(session));
  }

  async function requestAccountDeletion(session) {
    try {
      await deleteServerAccount(api, session.accessToken);
    } catch (error) {
      if (error.code === 'account_deleted') return;
      if (error.status === 401) await expireSession(session);
      throw error;
    }
  }

  return {
    getSession,
    handleUnauthorized,

    async signIn({ email, code }) {
      const session = { ...(await verifySignInCode(api, { email, code })), signInId: randomUUID() };
      await sessionStore.write(JSON.stringify(session));
      await database.write((connection) => storeSignIn(connection, session));
      setSession(session);
    },

    async signOut() {
      const session = getSession();
      if (!session) return;
      await endSession(session, deleteAccount);
      // Signing out works offline. An unrevoked token is no longer stored anywhere, and expires.
      if (session.accessToken) revokeSession(api, session.accessToken).catch(() => {});
    },

    async deleteAccountData() {
      const session = getSession();
      isDeletingAccount = true;
      try {
        await requestAccountDeletion(session);
        await endSession(session, convertAccountToGuest);
      } finally {
        isDeletingAccount = false;
      }
    },
  };
}
