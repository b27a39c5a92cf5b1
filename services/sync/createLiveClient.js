const INVALID_TOKEN_CLOSE_CODE = 4401;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

function parseEventType(data) {
  try {
    return JSON.parse(data).type;
  } catch {
    return null;
  }
}

/**
 * Keeps a WebSocket to `/live` open and reports its invalidation events. Events can be missed
 * while the socket is down, so a restored connection is reported as a change too.
 */
export function createLiveClient({ apiBaseUrl, createSocket, onCatalogueChange, onBuildsChange }) {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/live`;
  let socket = null;
  let accessToken = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function handleOpen() {
    if (accessToken) socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
    if (failureCount > 0) onCatalogueChange();
    failureCount = 0;
  }

  function handleMessage({ data }) {
    const type = parseEventType(data);
    if (type === 'catalogue') onCatalogueChange();
    if (type === 'builds' || type === 'authenticated') onBuildsChange();
  }

  function scheduleReconnect() {
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    failureCount += 1;
    // Jitter spreads the reconnections of all devices after a server restart.
    reconnectTimer = setTimeout(openSocket, backoffMs * (0.5 + Math.random() / 2));
  }

  function handleClose({ code }) {
    socket = null;
    scheduleReconnect();
    if (code === INVALID_TOKEN_CLOSE_CODE) {
      accessToken = null;
      // The sync's 401 response tells an expired session from a deleted account.
      onBuildsChange();
    }
  }

  function openSocket() {
    try {
      socket = createSocket(url);
    } catch {
      // A browser throws here for a URL that it blocks. The app works without the socket.
      scheduleReconnect();
      return;
    }
    Object.assign(socket, { onopen: handleOpen, onmessage: handleMessage, onclose: handleClose });
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  return {
    /** Replaces any current socket with one for `nextAccessToken`, which is null for a guest. */
    connect(nextAccessToken) {
      disconnect();
      accessToken = nextAccessToken;
      openSocket();
    },
    disconnect,
  };
}
