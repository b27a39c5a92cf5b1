import * as fc from 'fast-check';

import { ACTION_TYPES, simulateSync } from '../support/simulateSync';

const SEED = 20_270_110;
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 100);
const ACTION_COUNT = 100;
const TIMEOUT_PER_RUN_MS = 2_000;

const actionArbitrary = fc.record({
  type: fc.constantFrom(...ACTION_TYPES),
  deviceIndex: fc.nat(2),
  choice: fc.nat(59),
});

/** Returns the given versions and every version that they were derived from. */
function collectAncestry(edits, versionKeys) {
  const ancestry = new Set();
  for (const versionKey of versionKeys) {
    for (let key = versionKey; key; key = edits.get(key).parentKey) ancestry.add(key);
  }
  return ancestry;
}

function expectConvergence({ serverRecords, deviceRecords, pendingRows }) {
  const expectedRecords = serverRecords.toSorted((left, right) => (left.id < right.id ? -1 : 1));
  for (const records of deviceRecords) expect(records).toEqual(expectedRecords);
  expect(pendingRows).toEqual([]);
}

/** A deletion that lost to a later deletion needs no conflict, as both have the same effect. */
function listSupersededDeletionKeys(edits) {
  const deletions = [...edits].filter(([, { record }]) => record.deleted);
  const isSuperseded = ([key, { record }]) =>
    deletions.some(
      ([otherKey, { record: other }]) =>
        otherKey !== key && other.id === record.id && other.updatedAt >= record.updatedAt,
    );
  return deletions.filter(isSuperseded).map(([key]) => key);
}

/** An edit is accounted for when it led to a final version or to a version shown as a conflict. */
function expectNoSilentLoss({ edits, finalKeys, conflictKeys }) {
  const endKeys = [...finalKeys, ...conflictKeys, ...listSupersededDeletionKeys(edits)];
  const accountedKeys = collectAncestry(edits, endKeys);
  expect([...edits.keys()].filter((key) => !accountedKeys.has(key))).toEqual([]);
}

function expectNoDuplicateConflict({ conflictKeys }) {
  expect(conflictKeys).toEqual([...new Set(conflictKeys)]);
}

test(
  'three devices converge and lose no edit without a conflict',
  async () => {
    const actionsArbitrary = fc.array(actionArbitrary, {
      minLength: ACTION_COUNT,
      maxLength: ACTION_COUNT,
    });
    let conflictCount = 0;

    await fc.assert(
      fc.asyncProperty(actionsArbitrary, async (actions) => {
        const result = await simulateSync(actions);
        expectConvergence(result);
        expectNoSilentLoss(result);
        expectNoDuplicateConflict(result);
        conflictCount += result.conflictKeys.length;
      }),
      { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
    );

    // Without concurrent edits the properties above would hold trivially.
    expect(conflictCount).toBeGreaterThan(RUN_COUNT / 2);
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
