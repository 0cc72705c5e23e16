import {io} from 'socket.io-client';

import type {PushGateway, PushMessage} from '../../types/adapters';

/** A PushGateway over the server's Socket.IO connection. */
export function createSocketPushGateway(apiUrl: string): PushGateway {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  const listeners = new Set<(message: PushMessage) => void>();
  let registeredToken: string | null = null;

  function emitPullDue(): void {
    listeners.forEach(listener => listener({type: 'pullDue'}));
  }

  // Socket.IO does not reconnect after the server refuses or closes a socket.
  // The pull either registers a refreshed token or finds the session revoked.
  function emitPullDueIfRefused(): void {
    if (!socket.active && registeredToken !== null) {
      emitPullDue();
    }
  }

  socket.on('pull_due', emitPullDue);
  // The server does not replay messages that were sent while disconnected.
  socket.on('connect', emitPullDue);
  socket.on('connect_error', emitPullDueIfRefused);
  socket.on('disconnect', emitPullDueIfRefused);

  return {
    registerToken(accessToken) {
      // Retrying a refused token would loop: refusal, pull, registration, refusal.
      if (accessToken === registeredToken) {
        return;
      }
      registeredToken = accessToken;
      socket.auth = {token: accessToken};
      if (accessToken === null) {
        socket.disconnect();
      } else if (!socket.active) {
        socket.connect();
      }
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
