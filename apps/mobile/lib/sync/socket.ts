import { io } from 'socket.io-client';

const MAX_RECONNECT_DELAY_MS = 30_000;

/** Calls `onChange` when the account changes on the server, and after each connect. Returns the disconnect function. */
export function subscribeToRevisions(apiUrl: string, token: string, onChange: () => void): () => void {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: { token },
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  socket.on('connect', onChange);
  socket.on('revision', onChange);
  socket.on('connect_error', () => {
    if (socket.active) return;
    // Socket.IO does not retry a connection that the server refused. A sync finds out whether the session has ended.
    reconnectTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
    onChange();
  });
  return () => {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
