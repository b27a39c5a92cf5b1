import { palette } from '../styles/theme';
import { describeConfiguration, getConfiguration } from './buildConfiguration';
import { formatRelativeDay } from './formatDate';

const MINUTE_MS = 60_000;

const SYNC_BADGES = {
  pending: { label: 'Waiting to sync', icon: 'cloud-upload', color: palette.warning },
  conflict: { label: 'Sync conflict', icon: 'call-split', color: palette.warning },
};
const REJECTED_BADGE = { label: 'Can’t sync', icon: 'cloud-alert', color: palette.error };

const REJECTION_REASONS = {
  build_limit_reached: 'Your account is full. Delete a build you don’t need, and this will sync.',
  body_too_large: 'This build is too big to sync. Edit it and remove some games.',
};
const DEFAULT_REJECTION_REASON = 'We couldn’t accept this build. Edit it and save it again.';

const CONFLICT_OUTCOMES = {
  edited_elsewhere: 'was changed both here and on another device. We kept the other, later change.',
  deleted_elsewhere: 'was deleted on another device after you changed it here.',
  delete_overridden: 'is back, because it was changed on another device after you deleted it here.',
};

/** Returns the Badge props for a saved build, or undefined if it needs no attention. */
export function getSyncBadge({ syncState, rejectionCode }) {
  return rejectionCode ? REJECTED_BADGE : SYNC_BADGES[syncState];
}

/** Explains why the server refused a build, by its `rejectionCode`. */
export function describeRejection(rejectionCode) {
  return REJECTION_REASONS[rejectionCode] ?? DEFAULT_REJECTION_REASON;
}

/** Explains what happened to the losing edit of a `Conflict`. */
export function describeConflict({ name, kind, losingRecord }) {
  const outcome = `“${name}” ${CONFLICT_OUTCOMES[kind]}`;
  if (losingRecord.deleted) return outcome;
  const configuration = describeConfiguration(getConfiguration(losingRecord));
  return `${outcome} Yours was “${losingRecord.name}”, ${configuration}.`;
}

/** "Synced just now", "Synced 5 min ago" or "Synced yesterday" */
export function describeSyncAge(lastSyncedAt, nowMs) {
  const minutes = Math.floor((nowMs - Date.parse(lastSyncedAt)) / MINUTE_MS);
  if (minutes < 1) return 'Synced just now';
  if (minutes < 60) return `Synced ${minutes} min ago`;
  return `Synced ${formatRelativeDay(lastSyncedAt, new Date(nowMs))}`;
}

/** "Last synced today, 14:05", or "Not synced yet" for null. */
export function describeLastSync(lastSyncedAt) {
  if (!lastSyncedAt) return 'Not synced yet';
  const time = new Date(lastSyncedAt).toLocaleTimeString('en-GB', { timeStyle: 'short' });
  return `Last synced ${formatRelativeDay(lastSyncedAt)}, ${time}`;
}
