import type {PushGateway, PushMessage} from '../../src/types/adapters';
import {createEmitter} from './emitter';

export interface FakePushGateway extends PushGateway {
  getRegisteredToken(): string | null;
  emitMessage(message: PushMessage): void;
}

/** A gateway without a connection, whose messages are fired on demand. */
export function createFakePushGateway(): FakePushGateway {
  const messages = createEmitter<PushMessage>();
  let registeredToken: string | null = null;

  return {
    registerToken(accessToken) {
      registeredToken = accessToken;
    },
    onMessage: messages.subscribe,
    getRegisteredToken: () => registeredToken,
    emitMessage: messages.emit,
  };
}
