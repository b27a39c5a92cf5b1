// In a browser only one tab can hold the database files, and only unloading the page releases
// them. A new tab therefore asks the owner to reload, and waits for its Web Lock and file handles.
import { openDatabaseAsync } from 'expo-sqlite';

import { StartupError } from '../StartupError';
import { createDatabase } from './createDatabase';
import { DATABASE_NAME } from './migrations';

const LOCK_NAME = 'kitted.database';
const TAKEOVER_CHANNEL_NAME = 'kitted.takeover';
const RELEASED_FLAG_KEY = 'kitted.hasReleasedDatabase';
const SQLITE_DIRECTORY_NAME = 'expo-sqlite';
const TAKEOVER_TIMEOUT_MS = 10_000;
const TAKEOVER_REQUEST_INTERVAL_MS = 250;
const FILE_POLL_INTERVAL_MS = 25;

let hasReleasedDatabase = false;
let databasePromise = null;

const createPendingPromise = () => new Promise(() => {});

/** Resolves once this page holds the lock, which it keeps until it unloads. */
async function acquireLock(channel) {
  // The request repeats because the lock can pass to a third tab that was waiting for it.
  const requestTakeover = () => channel.postMessage('release');
  const interval = setInterval(requestTakeover, TAKEOVER_REQUEST_INTERVAL_MS);
  requestTakeover();
  try {
    await new Promise((resolve, reject) => {
      const options = { signal: AbortSignal.timeout(TAKEOVER_TIMEOUT_MS) };
      const holdLock = () => {
        resolve();
        return createPendingPromise();
      };
      navigator.locks.request(LOCK_NAME, options, holdLock).catch(reject);
    });
  } catch (error) {
    throw error.name === 'TimeoutError' ? new StartupError('other_tab') : error;
  } finally {
    clearInterval(interval);
  }
}

async function isFileLocked(fileHandle) {
  try {
    // Without createWritable (older Safari), the Web Lock is the only guard.
    const stream = await fileHandle.createWritable?.();
    await stream?.abort();
    return false;
  } catch (error) {
    if (error.name === 'NoModificationAllowedError') return true;
    throw error;
  }
}

/** The previous owner's worker closes its file handles slightly after the lock is released. */
async function waitForFileRelease() {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(SQLITE_DIRECTORY_NAME, { create: true });
  const fileHandles = [];
  for await (const handle of directory.values()) fileHandles.push(handle);

  const deadlineMs = Date.now() + TAKEOVER_TIMEOUT_MS;
  for (const fileHandle of fileHandles) {
    while (await isFileLocked(fileHandle)) {
      if (Date.now() > deadlineMs) throw new StartupError('other_tab');
      await new Promise((resolve) => setTimeout(resolve, FILE_POLL_INTERVAL_MS));
    }
  }
}

function reloadPage() {
  location.reload();
  return createPendingPromise();
}

function releaseDatabase() {
  sessionStorage.setItem(RELEASED_FLAG_KEY, 'true');
  return reloadPage();
}

async function takeOverDatabase() {
  const channel = new BroadcastChannel(TAKEOVER_CHANNEL_NAME);
  await acquireLock(channel);

  const opening = waitForFileRelease()
    .then(() => openDatabaseAsync(DATABASE_NAME))
    .then(createDatabase);
  // As a queue task, the release follows every accepted write and blocks all later ones.
  const releaseAfterWrites = () =>
    opening.then((database) => database.read(releaseDatabase), releaseDatabase);
  channel.addEventListener('message', releaseAfterWrites, { once: true });
  return opening;
}

/**
 * @param {{isRetry: boolean}} options `isRetry` is true when the user asked for this attempt
 * @returns {Promise<import('./createDatabase').Database>}
 */
export async function openDatabase({ isRetry }) {
  if (!isSecureContext) throw new StartupError('insecure_context');

  hasReleasedDatabase ||= sessionStorage.getItem(RELEASED_FLAG_KEY) !== null;
  sessionStorage.removeItem(RELEASED_FLAG_KEY);
  if (hasReleasedDatabase && !isRetry) throw new StartupError('other_tab');

  // After a failed open, expo-sqlite's worker is unusable until the page reloads.
  if (databasePromise && isRetry) return databasePromise.catch(reloadPage);
  databasePromise ??= takeOverDatabase();
  return databasePromise;
}
