/** A WebSocket whose server side the test drives with the `emit` methods. */
export function createFakeSocket(url, onSend) {
  const socket = {
    url,
    isOpen: false,
    isClosed: false,
    sentMessages: [],

    send(data) {
      const message = JSON.parse(data);
      socket.sentMessages.push(message);
      onSend?.(message);
    },

    close: () => socket.emitClose(1000),

    emitOpen() {
      if (socket.isClosed) return;
      socket.isOpen = true;
      socket.onopen?.();
    },

    emitMessage(message) {
      if (socket.isOpen) socket.onmessage?.({ data: JSON.stringify(message) });
    },

    emitClose(code = 1006) {
      if (socket.isClosed) return;
      Object.assign(socket, { isOpen: false, isClosed: true });
      socket.onclose?.({ code });
    },
  };
  return socket;
}
