import {createEmitter} from '../../dev/standIns/emitter';
import type {Connectivity} from '../../src/types/adapters';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

/** Starts offline, so a test sends no request unless it calls `setOnline(true)`. */
export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = false;

  return {
    onChange(listener) {
      listener(isCurrentlyOnline);
      return changes.subscribe(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}
