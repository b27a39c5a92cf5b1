import { createErrorResponse, createFakeServer } from '../support/createFakeServer';
import { EMAIL, flushPromises, startDevice, startSignedInDevice } from '../support/startDevice';

const DAY_MS = 86_400_000;

let server;
let phone;
let laptop;
let timeMs;

async function startDevices(serverOptions) {
  server = createFakeServer(serverOptions);
  timeMs = Date.parse('2027-01-10T12:00:00Z');
  const getTimeMs = () => (timeMs += 1_000);
  phone = await startSignedInDevice({ server, getTimeMs });
  laptop = await startSignedInDevice({ server, getTimeMs });
}

async function syncDevices() {
  for (const device of [phone, laptop, phone]) await device.sync();
}

async function createSyncedBuild(name = 'Original') {
  const build = await phone.createBuild(name);
  await syncDevices();
  return build;
}

/** The phone edits offline, the laptop edits later, and then the phone reconnects. */
async function editConcurrently(editOnPhone, editOnLaptop) {
  const { id } = await createSyncedBuild();
  phone.services.setOnline(false);
  await editOnPhone(id);
  await editOnLaptop(id);
  await laptop.sync();
  phone.services.setOnline(true);
  await syncDevices();
  return id;
}

const renameOnPhone = (id) => phone.renameBuild({ id, name: 'Phone' });
const renameOnLaptop = (id) => laptop.renameBuild({ id, name: 'Laptop' });

beforeEach(() => startDevices());

test("delivers a build with its custom game's name to another device", async () => {
  const { id, totalPence } = await createSyncedBuild();

  expect(await laptop.getBuild(id)).toMatchObject({
    totalPence,
    games: [{ name: 'Test Arena' }],
    syncState: 'synced',
  });
});

test('uploads neither ownerId nor syncState', async () => {
  const { id } = await createSyncedBuild();
  await renameOnLaptop(id);
  await laptop.sync();

  const { body } = server.getRequests('PUT /builds').at(-1);
  expect(body).not.toHaveProperty('ownerId');
  expect(body).not.toHaveProperty('syncState');
});

test('syncs a deletion as a tombstone without content', async () => {
  const { id } = await createSyncedBuild();
  await phone.deleteBuild(id);
  await syncDevices();

  expect(await laptop.listNames()).toEqual([]);
  expect(server.getRecords(EMAIL)).toEqual([expect.not.objectContaining({ name: 'Original' })]);
});

test('keeps an offline build pending and reports the failure', async () => {
  phone.services.setOnline(false);
  const { id } = await phone.createBuild('Offline');
  await phone.sync();

  expect((await phone.getBuild(id)).syncState).toBe('pending');
  expect(phone.syncEngine.status.getValue()).toEqual({
    isSyncing: false,
    errorCode: 'network_error',
  });
});

test('uploads a pending build after a restart', async () => {
  phone.services.setOnline(false);
  await phone.createBuild('Offline');
  phone = await startDevice(phone.services);
  phone.services.setOnline(true);
  await syncDevices();

  expect(await laptop.listNames()).toEqual(['Offline']);
});

test("accepts an edit from a device whose clock is a day behind the build's", async () => {
  const { id } = await createSyncedBuild();
  timeMs -= DAY_MS;
  await renameOnLaptop(id);
  await syncDevices();

  expect(await phone.listNames()).toEqual(['Laptop']);
  expect(await phone.listConflicts()).toEqual([]);
});

test('keeps an edit made while the previous version was uploading', async () => {
  const releaseResponses = server.delayRoute('PUT /builds');
  const { id } = await phone.createBuild('Original');
  await flushPromises();
  await renameOnPhone(id);
  releaseResponses();
  await syncDevices();

  expect(await laptop.listNames()).toEqual(['Phone']);
});

test('runs one further sync for all requests made during a sync', async () => {
  const previousCount = server.getRequests('GET /builds').length;
  const releaseResponses = server.delayRoute('GET /builds');
  phone.sync();
  await flushPromises();
  const laterSyncs = [phone.sync(), phone.sync(), phone.sync()];
  await flushPromises();
  expect(server.getRequests('GET /builds')).toHaveLength(previousCount + 1);

  releaseResponses();
  await Promise.all(laterSyncs);
  expect(server.getRequests('GET /builds')).toHaveLength(previousCount + 2);
});

test('pulls every page', async () => {
  await startDevices({ pageSize: 2 });
  for (const name of 'ABCDE') await phone.createBuild(name);
  await syncDevices();

  expect(await laptop.listNames()).toEqual([...'ABCDE']);
});

test('does not advance the cursor past rows that were not stored', async () => {
  laptop.services.sqlite.failWrites(/INTO builds/);
  await createSyncedBuild();
  laptop.services.sqlite.restoreWrites();
  await laptop.sync();

  expect(await laptop.listNames()).toEqual(['Original']);
});

test('stores the reason for a rejected build and uploads the others', async () => {
  server.overrideRoute('PUT /builds', ({ body }) =>
    body.name === 'Invalid' ? createErrorResponse(422, 'invalid_request') : undefined,
  );
  const { id } = await phone.createBuild('Invalid');
  await createSyncedBuild('Valid');

  expect(await phone.getBuild(id)).toMatchObject({
    syncState: 'pending',
    rejectionCode: 'invalid_request',
  });
  expect(await laptop.listNames()).toEqual(['Valid']);
});

test('uploads a build over the limit once another is deleted', async () => {
  await startDevices({ buildLimit: 1 });
  const first = await createSyncedBuild('First');
  const second = await createSyncedBuild('Second');
  expect((await phone.getBuild(second.id)).rejectionCode).toBe('build_limit_reached');

  await phone.deleteBuild(first.id);
  await phone.sync();

  expect(await phone.getBuild(second.id)).toMatchObject({
    syncState: 'synced',
    rejectionCode: null,
  });
});

describe('concurrent edits', () => {
  test('keep the later edit and show the earlier one as a conflict', async () => {
    const id = await editConcurrently(renameOnPhone, renameOnLaptop);

    expect(await phone.getBuild(id)).toMatchObject({ name: 'Laptop', syncState: 'conflict' });
    expect(await phone.listConflicts()).toMatchObject([
      { buildId: id, name: 'Phone', kind: 'edited_elsewhere' },
    ]);
    expect(await laptop.listConflicts()).toEqual([]);
  });

  test('show an edit that lost to a deletion', async () => {
    await editConcurrently(renameOnPhone, laptop.deleteBuild);

    expect(await phone.listNames()).toEqual([]);
    expect(await phone.listConflicts()).toMatchObject([
      { name: 'Phone', kind: 'deleted_elsewhere' },
    ]);
  });

  test('show a deletion that lost to an edit', async () => {
    await editConcurrently(phone.deleteBuild, renameOnLaptop);

    expect(await phone.listConflicts()).toMatchObject([
      { name: 'Laptop', kind: 'delete_overridden' },
    ]);
  });

  test('show no conflict between two deletions', async () => {
    await editConcurrently(phone.deleteBuild, laptop.deleteBuild);

    expect(await phone.listConflicts()).toEqual([]);
  });

  test('can be resolved by keeping the losing edit as a synced copy', async () => {
    await editConcurrently(renameOnPhone, renameOnLaptop);
    const [conflict] = await phone.listConflicts();

    await phone.keepConflictAsCopy(conflict.id);
    await syncDevices();

    expect(await laptop.listNames()).toEqual(['Laptop', 'Phone (copy)']);
    expect(await phone.listConflicts()).toEqual([]);
  });

  test('can be resolved by dismissing the losing edit', async () => {
    await editConcurrently(renameOnPhone, renameOnLaptop);
    const [conflict] = await phone.listConflicts();

    await phone.dismissConflict(conflict.id);

    expect(await phone.listBuilds()).toMatchObject([{ name: 'Laptop', syncState: 'synced' }]);
  });
});
