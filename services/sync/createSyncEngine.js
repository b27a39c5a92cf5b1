import { getErrorCode } from '../api/ApiError';
import { createObservable } from '../createObservable';
import { syncAccount } from './syncAccount';

const IDLE_STATUS = { isSyncing: false, errorCode: null };

/** Runs one sync at a time, and exposes `{isSyncing, errorCode}` as the observable `status`. */
export function createSyncEngine({
  database,
  api,
  sessionManager,
  deviceId,
  getTimeMs,
  onDataChange,
}) {
  const status = createObservable(IDLE_STATUS);
  let lastRun = Promise.resolve(null);
  let hasQueuedRun = false;

  async function runSync() {
    hasQueuedRun = false;
    const session = sessionManager.getSession();
    if (!session?.accessToken) {
      status.setValue(IDLE_STATUS);
      return null;
    }

    status.setValue({ isSyncing: true, errorCode: null });
    let error = null;
    try {
      const onPageStored = onDataChange;
      await syncAccount({ database, api, session, deviceId, getTimeMs, onPageStored });
    } catch (syncError) {
      error = syncError;
      if (error.status === 401) await sessionManager.handleUnauthorized(session, error);
    }
    await onDataChange();

    // The failure of an ended session says nothing about the current one.
    const hasFailed = error !== null && sessionManager.getSession() === session;
    status.setValue(hasFailed ? { isSyncing: false, errorCode: getErrorCode(error) } : IDLE_STATUS);
    return error;
  }

  return {
    status,

    /**
     * Resolves after a sync that starts later than this call, to its error or null. It never
     * rejects, so that triggers need not await it. Calls during a run share one further run.
     */
    requestSync() {
      if (!hasQueuedRun) {
        hasQueuedRun = true;
        lastRun = lastRun.then(runSync);
      }
      return lastRun;
    },
  };
}
