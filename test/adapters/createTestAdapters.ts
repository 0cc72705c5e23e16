import {createElement} from 'react';

import {
  createFakePushGateway,
  type FakePushGateway,
} from '../../dev/standIns/fakePushGateway';
import type {
  Adapters,
  KeepAwake,
  SharedFile,
  Sharing,
} from '../../src/types/adapters';
import {
  createFakeConnectivity,
  type FakeConnectivity,
} from './fakeConnectivity';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from './fakeReminderScheduler';
import {createMemoryStorage, type MemoryStorage} from './memoryStorage';
import {createMemoryTokenStorage} from './memoryTokenStorage';

interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

interface FakeKeepAwake extends KeepAwake {
  getWakeLockCount(): number;
}

export interface TestAdapters extends Adapters {
  storage: MemoryStorage;
  connectivity: FakeConnectivity;
  pushGateway: FakePushGateway;
  reminderScheduler: FakeReminderScheduler;
  sharing: FakeSharing;
  keepAwake: FakeKeepAwake;
}

function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];

  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async deleteSharedFiles() {
      sharedFiles.length = 0;
    },
  };
}

function createFakeKeepAwake(): FakeKeepAwake {
  let wakeLockCount = 0;

  return {
    getWakeLockCount: () => wakeLockCount,
    acquireWakeLock() {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },
  };
}

/** In-memory adapters of one device. They import neither React Native nor Jest. */
export function createTestAdapters(
  apiUrl = 'https://api.invalid',
): TestAdapters {
  return {
    apiUrl,
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    connectivity: createFakeConnectivity(),
    pushGateway: createFakePushGateway(),
    reminderScheduler: createFakeReminderScheduler(),
    sharing: createFakeSharing(),
    keepAwake: createFakeKeepAwake(),
    deviceLocale: {
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () => true,
    },
    // Host elements: a test finds one by its label and calls fireEvent on it.
    VideoPlayer: props => createElement('VideoPlayer', props),
    DateTimePicker: props => createElement('DateTimePicker', props),
  };
}
