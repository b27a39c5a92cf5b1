import { listBuildSummaries, listPendingIds } from '../../services/database/buildRepository';
import { createBuildContent } from '../support/createBuildContent';
import { createTestServices } from '../support/createTestServices';
import { startDevice } from '../support/startDevice';

let device;

const saveEdit = (editOrigin) =>
  device.saveBuild({
    draftId: 'draft',
    name: 'Edited',
    content: createBuildContent({ totalPence: 123_400 }),
    editOrigin,
  });

beforeEach(async () => {
  device = await startDevice(createTestServices({ isOnline: false }));
});

test("keeps a guest's build with its content across a restart", async () => {
  const { id } = await device.createBuild(' Desk rig ');

  const restartedDevice = await startDevice(device.services);

  expect(await restartedDevice.getBuild(id)).toMatchObject({
    ...createBuildContent(),
    name: 'Desk rig',
    ownerId: null,
    syncState: 'local',
  });
});

test('lists a build as a summary without its parts', async () => {
  const build = await device.createBuild('Desk rig');

  expect(await device.listBuilds()).toEqual([
    {
      id: build.id,
      name: 'Desk rig',
      tier: 'vanguard',
      totalPence: build.totalPence,
      updatedAt: build.updatedAt,
      resolution: '1440p',
      gameCount: 1,
      caseSpecs: build.parts.case.specs,
      hasGpu: true,
      syncState: 'local',
      rejectionCode: null,
    },
  ]);
});

test('lists the most recently updated build first', async () => {
  let timeMs = 0;
  device = await startDevice(createTestServices({ getTimeMs: () => (timeMs += 1_000) }));
  const { id } = await device.createBuild('First');
  await device.createBuild('Second');
  await device.renameBuild({ id, name: 'Renamed' });

  expect((await device.listBuilds()).map(({ name }) => name)).toEqual(['Renamed', 'Second']);
});

test.each([listBuildSummaries, listPendingIds])('%p reads only the index', async (listRows) => {
  const getAllAsync = jest.fn(async () => []);
  await listRows({ getAllAsync }, 'user');
  const [sql, parameters] = getAllAsync.mock.calls[0];

  const [firstStep] = device.services.sqlite.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(firstStep.detail).toContain('COVERING INDEX');
});

test('creates a second build when the same draft is saved again', async () => {
  await device.createBuild('First', { draftId: 'same' });
  await device.createBuild('Second', { draftId: 'same' });

  expect(await device.listNames()).toEqual(['First', 'Second']);
});

test('updates the edited build when it has not changed since', async () => {
  const original = await device.createBuild('Original');

  expect(await saveEdit(original)).toMatchObject({
    build: { id: original.id, createdAt: original.createdAt, totalPence: 123_400 },
    wasSavedAsCopy: false,
  });
});

test('saves a copy when the edited build has changed since', async () => {
  const original = await device.createBuild('Original');
  await device.renameBuild({ id: original.id, name: 'Renamed' });

  expect((await saveEdit(original)).wasSavedAsCopy).toBe(true);
  expect(await device.listNames()).toEqual(['Edited', 'Renamed']);
});

test('saves a copy when the edited build has been deleted', async () => {
  const original = await device.createBuild('Original');
  await device.deleteBuild(original.id);

  expect((await saveEdit(original)).wasSavedAsCopy).toBe(true);
  expect(await device.getBuild(original.id)).toBeNull();
});

test("keeps a duplicate's name within 40 code points", async () => {
  const { id } = await device.createBuild('🎮'.repeat(40));

  expect((await device.duplicateBuild(id)).name).toBe(`${'🎮'.repeat(33)} (copy)`);
});

test('numbers the copy of a copy', async () => {
  const { id } = await device.createBuild('Desk rig');
  const copy = await device.duplicateBuild(id);

  expect((await device.duplicateBuild(copy.id)).name).toBe('Desk rig (copy 2)');
});

test.each(['   ', 'x'.repeat(41)])('rejects the name "%s"', async (name) => {
  await expect(device.createBuild(name)).rejects.toThrow('1 to 40 code points');
});

test('rejects a rename of a deleted build', async () => {
  const { id } = await device.createBuild('Desk rig');
  await device.deleteBuild(id);

  await expect(device.renameBuild({ id, name: 'Renamed' })).rejects.toThrow('No saved build');
});

test('rejects a failed write and stores nothing', async () => {
  device.services.sqlite.failWrites();

  await expect(device.createBuild('Desk rig')).rejects.toThrow('disk is full');
  expect(await device.listNames()).toEqual([]);
});
