import * as v from 'valibot';

/**
 * @typedef {import('./schema').components['schemas']['Build']} Build
 * @typedef {import('./schema').components['schemas']['BuildTombstone']} BuildTombstone
 * @typedef {Omit<Build, 'ownerId'> | Omit<BuildTombstone, 'ownerId'>} BuildRecord
 */

const timestamp = v.pipe(v.string(), v.isoTimestamp());
const versionEntries = {
  id: v.string(),
  updatedAt: timestamp,
  editTimes: v.record(v.string(), timestamp),
};

// Covers what the merge rule and the list read. The server validates the rest on upload.
const recordSchema = v.variant('deleted', [
  v.object({ ...versionEntries, deleted: v.literal(true) }),
  v.object({
    ...versionEntries,
    deleted: v.literal(false),
    name: v.string(),
    tier: v.string(),
    totalPence: v.number(),
    input: v.object({ resolution: v.string(), gameIds: v.array(v.string()) }),
    parts: v.object({ case: v.object({ specs: v.object({}) }) }),
  }),
]);

const pageSchema = v.object({
  builds: v.array(recordSchema),
  cursor: v.number(),
  hasMore: v.boolean(),
});

const omitOwnerId = ({ ownerId, ...record }) => record;

/** @returns {Promise<{builds: BuildRecord[], cursor: number, hasMore: boolean}>} */
export async function fetchBuildPage(api, accessToken, cursor) {
  const page = await api.request('GET', '/builds', {
    accessToken,
    params: { query: { since: cursor } },
    responseSchema: pageSchema,
  });
  return { ...page, builds: page.builds.map(omitOwnerId) };
}

/** @returns {Promise<BuildRecord>} the record that the server holds after the request */
export async function putBuild(api, accessToken, record) {
  const storedRecord = await api.request('PUT', '/builds/{id}', {
    accessToken,
    params: { path: { id: record.id } },
    body: record,
    responseSchema: recordSchema,
  });
  return omitOwnerId(storedRecord);
}
