import { io } from 'socket.io-client';

/** Calls `onChange` when the account changes on the server, and after each connect. Returns the disconnect function. */
export function subscribeToRevisions(apiUrl: string, token: string, onChange: () => void): () => void {
  const socket = io(apiUrl, { transports: ['websocket'], auth: { token }, reconnectionDelayMax: 30_000 });
  socket.on('connect', onChange);
  socket.on('revision', onChange);
  return () => void socket.disconnect();
}
