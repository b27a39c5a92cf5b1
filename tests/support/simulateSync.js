import { createFakeServer } from './createFakeServer';
import { createTestServices } from './createTestServices';
import { EMAIL, flushPromises, startDevice } from './startDevice';

const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [-DAY_MS, 0, DAY_MS];
const MAX_BUILD_COUNT = 4;
// Sync never reads the rest of a build's content, and small records keep the runs fast.
const MINIMAL_CONTENT = {
  tier: 'scout',
  input: { resolution: '1080p', gameIds: [] },
  parts: { case: { specs: {} } },
};

export const ACTION_TYPES = [
  'create',
  'rename',
  'rename',
  'edit',
  'delete',
  'sync',
  'toggleOnline',
  'restart',
  'deliver',
  'deliver',
  'deliver',
  'deliver',
  'dropPacket',
];

/** Identifies one edit. Two devices can produce the same `updatedAt`, but not the same map. */
const getVersionKey = ({ id, editTimes }) => `${id} ${Object.entries(editTimes).sort()}`;

const listRecords = (device) =>
  device.services.sqlite
    .query('SELECT record_json FROM builds ORDER BY id')
    .map((row) => JSON.parse(row.record_json));

/** A network on which each request, and then its response, waits until the test delivers it. */
function createNetwork(server) {
  const packets = [];
  let isPassThrough = true;
  const waitForDelivery = () =>
    isPassThrough ? null : new Promise((deliver, drop) => packets.push({ deliver, drop }));

  return {
    async fetch(request) {
      await waitForDelivery();
      const response = await server.fetch(request);
      await waitForDelivery();
      return response;
    },
    removePacket: (choice) => packets.splice(choice % packets.length, 1)[0],
    setPassThrough(nextIsPassThrough) {
      isPassThrough = nextIsPassThrough;
      packets.splice(0).forEach(({ deliver }) => deliver());
    },
  };
}

/**
 * Runs `actions` on three signed-in devices with the real runtime and SQL, then lets them sync.
 * The history of each edit is tracked here, independently of the merge rule's `editTimes` logic.
 *
 * @param {{type: string, deviceIndex: number, choice: number}[]} actions
 */
export async function simulateSync(actions) {
  const server = createFakeServer({ pageSize: 2 });
  const network = createNetwork(server);
  const edits = new Map();
  const onlineStates = CLOCK_OFFSETS_MS.map(() => true);
  const devices = [];
  let timeMs = Date.parse('2027-01-10T12:00:00Z');

  for (const offsetMs of CLOCK_OFFSETS_MS) {
    const getTimeMs = () => timeMs + offsetMs;
    devices.push(await startDevice(createTestServices({ server: network, getTimeMs })));
    await devices.at(-1).signIn();
  }

  async function recordEdit(device, parentRecord, writeEdit) {
    const previousKeys = listRecords(device).map(getVersionKey);
    await writeEdit();
    const record = listRecords(device).find((row) => !previousKeys.includes(getVersionKey(row)));
    const parentKey = parentRecord && getVersionKey(parentRecord);
    edits.set(getVersionKey(record), { record, parentKey });
  }

  async function runAction({ type, deviceIndex, choice }, name) {
    const device = devices[deviceIndex];
    // A unique totalPence orders the builds reproducibly, which their random ids do not.
    const builds = listRecords(device)
      .filter(({ deleted }) => !deleted)
      .sort((left, right) => left.totalPence - right.totalPence);
    const build = builds[choice % builds.length];
    const saveBuild = (totalPence, editOrigin) =>
      device.saveBuild({
        draftId: 'draft',
        name,
        content: { ...MINIMAL_CONTENT, totalPence },
        editOrigin,
      });
    const editBuild = (writeEdit) => build && recordEdit(device, build, writeEdit);

    switch (type) {
      case 'create':
        if (builds.length >= MAX_BUILD_COUNT) return null;
        return recordEdit(device, null, () => saveBuild(edits.size, null));
      case 'rename':
        return editBuild(() => device.renameBuild({ id: build.id, name }));
      case 'edit':
        return editBuild(() => saveBuild(build.totalPence, build));
      case 'delete':
        return editBuild(() => device.deleteBuild(build.id));
      case 'sync':
        return void device.sync();
      case 'toggleOnline':
        onlineStates[deviceIndex] = !onlineStates[deviceIndex];
        return device.services.setOnline(onlineStates[deviceIndex]);
      case 'restart':
        devices[deviceIndex] = await startDevice(device.services);
        return void devices[deviceIndex].sync();
      case 'deliver':
        for (let count = 0; count <= choice % 6; count += 1) {
          network.removePacket(choice + count)?.deliver();
          await flushPromises();
        }
        return null;
      default:
        return network.removePacket(choice)?.drop(new TypeError('Network request failed'));
    }
  }

  network.setPassThrough(false);
  for (const [index, action] of actions.entries()) {
    timeMs += action.choice % 3;
    await runAction(action, `Edit ${index}`);
    await flushPromises();
  }

  devices.forEach(({ services }) => services.setOnline(true));
  network.setPassThrough(true);
  await flushPromises();
  for (const device of [...devices, ...devices]) await device.sync();

  const conflicts = (await Promise.all(devices.map((device) => device.listConflicts()))).flat();
  const result = {
    edits,
    conflictKeys: conflicts.map(({ losingRecord }) => getVersionKey(losingRecord)),
    serverRecords: server.getRecords(EMAIL).map(({ ownerId, ...record }) => record),
    deviceRecords: devices.map(listRecords),
    pendingRows: devices.flatMap(({ services }) =>
      services.sqlite.query("SELECT id FROM builds WHERE sync_state <> 'synced'"),
    ),
  };
  devices.forEach(({ services }) => services.sqlite.close());
  return { ...result, finalKeys: result.serverRecords.map(getVersionKey) };
}
