import { createObservable } from '../../services/createObservable';
import { createFakeServer } from './createFakeServer';
import { createFakeSqlite } from './createFakeSqlite';

function createFakeSessionStore() {
  let storedJson = null;
  return {
    read: async () => storedJson,
    write: async (sessionJson) => {
      storedJson = sessionJson;
    },
    clear: async () => {
      storedJson = null;
    },
  };
}

const createSubscriber = (observable) => (listener) => {
  listener(observable.getValue());
  return observable.subscribe(() => listener(observable.getValue()));
};

/** Like the platform's fetch, rejects as soon as the request is aborted. */
function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/**
 * One device: the `Services` that the app takes, plus `server`, `sqlite`, `setOnline` and
 * `setFocused` for the test. Starting the app again with the same object is a restart. Devices
 * that are given the same `server` can sync.
 */
export function createTestServices({
  server = createFakeServer(),
  isOnline = true,
  getTimeMs = () => Date.now(),
} = {}) {
  const sqlite = createFakeSqlite();
  const connectivity = createObservable(isOnline);
  const focus = createObservable(true);
  let socket = null;

  return {
    apiBaseUrl: 'http://localhost',
    async fetch(request) {
      if (!connectivity.getValue()) throw new TypeError('Network request failed');
      return Promise.race([server.fetch(request), waitForAbort(request)]);
    },
    createSocket(url) {
      socket = server.createSocket(url);
      if (connectivity.getValue()) Promise.resolve().then(socket.emitOpen);
      return socket;
    },
    openDatabase: sqlite.openDatabase,
    sessionStore: createFakeSessionStore(),
    subscribeToConnectivity: createSubscriber(connectivity),
    subscribeToFocus: createSubscriber(focus),
    getTimeMs,

    server,
    sqlite,
    setOnline(nextIsOnline) {
      if (!nextIsOnline) socket?.emitClose();
      connectivity.setValue(nextIsOnline);
    },
    setFocused: focus.setValue,
  };
}
