import * as fc from 'fast-check';

import {pullRecords, pushRecords} from '../../dev/backend/accounts';
import type {Backend} from '../../dev/backend/configuration';
import {loadHistory} from '../../src/store/app/loadThunks';
import {MS_PER_MINUTE} from '../../src/utils/dates';
import {TEST_NOW} from '../factories';
import {
  createAccount,
  createAccountDevice,
  syncDevices,
} from '../store/devices';
import {INITIAL_RECORDS} from './changes';
import {
  assertConverged,
  assertEntriesHaveCategories,
  assertNothingLost,
} from './invariants';
import {SimulatedDevice} from './SimulatedDevice';
import {history, type History} from './steps';

const SEED = 20260112;

async function checkHistory(
  server: Backend,
  {clockOffsetsMs, steps}: History,
): Promise<void> {
  const account = await createAccount(server);
  await pushRecords(account, INITIAL_RECORDS);

  // The clock moves only in an advanceClock step, so updatedAt values often tie.
  let nowMs = Date.parse(TEST_NOW);
  const simulations: SimulatedDevice[] = [];
  for (const offsetMs of clockOffsetsMs) {
    const getNow = () => new Date(nowMs + offsetMs);
    const device = await createAccountDevice(server, account, getNow);
    await syncDevices(device);
    simulations.push(new SimulatedDevice(device, getNow));
  }

  for (const {deviceIndex, action} of steps) {
    if (action.type === 'advanceClock') {
      nowMs += MS_PER_MINUTE;
    } else {
      await simulations[deviceIndex].runAction(action);
    }
  }

  // A restart removes the injected faults, and drops whatever was not persisted.
  const restartDevices = async () => {
    await Promise.all(simulations.map(simulation => simulation.restartApp()));
    return simulations.map(({device}) => device);
  };
  const devices = await restartDevices();
  await syncDevices(...devices, ...devices.slice(0, -1));

  const serverRecords = await pullRecords(account);
  assertNothingLost(
    simulations.flatMap(({savedVersions}) => savedVersions),
    serverRecords,
  );
  assertEntriesHaveCategories(serverRecords);
  for (const device of await restartDevices()) {
    await device.dispatch(loadHistory());
    assertConverged(device.getState(), serverRecords);
  }
}

/** Runs seeded histories, each on a new account, and rejects with a shrunk counterexample. */
export function checkHistories(
  server: Backend,
  historyCount: number,
): Promise<void> {
  return fc.assert(
    fc.property(history, value => checkHistory(server, value)),
    {seed: SEED, numRuns: historyCount},
  );
}
