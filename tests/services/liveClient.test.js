import { createLiveClient } from '../../services/sync/createLiveClient';
import { createFakeSocket } from '../support/createFakeSocket';

const onCatalogueChange = jest.fn();
const onBuildsChange = jest.fn();
let sockets;
let client;

function failConnection(code) {
  sockets.at(-1).emitClose(code);
  const startTimeMs = jest.now();
  jest.runOnlyPendingTimers();
  return jest.now() - startTimeMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sockets = [];
  client = createLiveClient({
    apiBaseUrl: 'https://api.example.com',
    createSocket: (url) => {
      sockets.push(createFakeSocket(url));
      return sockets.at(-1);
    },
    onCatalogueChange,
    onBuildsChange,
  });
  client.connect('token');
  sockets[0].emitOpen();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token as a message, not in the URL', () => {
  expect(sockets[0]).toMatchObject({
    url: 'wss://api.example.com/live',
    sentMessages: [{ type: 'authenticate', accessToken: 'token' }],
  });
});

test.each([
  ['catalogue', onCatalogueChange],
  ['builds', onBuildsChange],
  ['authenticated', onBuildsChange],
])('reports a change on the event %s', (type, listener) => {
  sockets[0].emitMessage({ type });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores a message that is not JSON', () => {
  sockets[0].onmessage({ data: '<html>' });

  expect(onBuildsChange).not.toHaveBeenCalled();
});

test('doubles the reconnection delay up to 30 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delaysMs = Array.from({ length: 7 }, () => failConnection());

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('revalidates the catalogue after reconnecting', () => {
  failConnection();
  sockets[1].emitOpen();

  expect(onCatalogueChange).toHaveBeenCalledTimes(1);
});

test('requests a sync and continues without the token after close code 4401', () => {
  failConnection(4401);
  sockets[1].emitOpen();

  expect(onBuildsChange).toHaveBeenCalledTimes(1);
  expect(sockets[1].sentMessages).toEqual([]);
});

test("closes the previous account's socket when the token changes", () => {
  client.connect(null);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('does not reconnect after disconnect', () => {
  sockets[0].emitClose();
  client.disconnect();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
