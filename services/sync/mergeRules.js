/** @typedef {import('../api/buildsApi').BuildRecord} BuildRecord */

/**
 * Returns the `updatedAt` and `editTimes` of an edit. The edit is always later than
 * `previousRecord`, even when that came from a device whose clock is ahead.
 *
 * @param {BuildRecord | null} previousRecord null for a new build
 * @param {{deviceId: string, timeMs: number}} editor
 */
export function createEditVersion(previousRecord, { deviceId, timeMs }) {
  const earliestTimeMs = previousRecord ? Date.parse(previousRecord.updatedAt) + 1 : timeMs;
  const updatedAt = new Date(Math.max(timeMs, earliestTimeMs)).toISOString();
  return { updatedAt, editTimes: { ...previousRecord?.editTimes, [deviceId]: updatedAt } };
}

/**
 * Decides what a record from the server does to the local one. `conflict` replaces it too, but
 * the local record holds an edit of this device that the incoming record's history lacks.
 *
 * @param {BuildRecord | null} localRecord
 * @param {BuildRecord} incomingRecord
 * @param {string} deviceId
 * @returns {'keep' | 'replace' | 'conflict'}
 */
export function decideMerge(localRecord, incomingRecord, deviceId) {
  if (!localRecord) return 'replace';
  // All timestamps have the fixed-width toISOString() form, so they compare as strings.
  if (localRecord.updatedAt > incomingRecord.updatedAt) return 'keep';
  if (localRecord.deleted && incomingRecord.deleted) return 'replace';

  const isLastEditor = localRecord.editTimes[deviceId] === localRecord.updatedAt;
  const isEditIncluded = (incomingRecord.editTimes[deviceId] ?? '') >= localRecord.updatedAt;
  return isLastEditor && !isEditIncluded ? 'conflict' : 'replace';
}
