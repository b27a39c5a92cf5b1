import { createObservable } from './createObservable';
import { getSetting, putSetting } from './database/settingsRepository';

const SETTING_KEY = 'draft';

/** Returns the stored draft, or null. */
export function loadDraft(database) {
  return database.read((connection) => getSetting(connection, SETTING_KEY));
}

/** Creates `persistDraft`, which writes the store's draft if it changed, and `hasWriteFailed`. */
export function createDraftWriter({ database, store }) {
  const hasWriteFailed = createObservable(false);
  let lastQueuedDraft = null;

  async function persistDraft() {
    const { draft } = store.getState();
    if (draft === lastQueuedDraft) return;

    lastQueuedDraft = draft;
    try {
      await database.write((connection) => putSetting(connection, SETTING_KEY, draft));
      hasWriteFailed.setValue(false);
    } catch {
      lastQueuedDraft = null;
      hasWriteFailed.setValue(true);
    }
  }

  return { persistDraft, hasWriteFailed };
}
