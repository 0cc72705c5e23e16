import {COLLECTION_NAMES} from '../../src/sync/replica';
import type {RecordSet} from '../../src/types/records';
import {TEST_DATE} from '../factories';
import {launchDevice, syncDevices, type Device} from '../store/devices';
import {
  dropRequest,
  dropResponse,
  getRoute,
  interceptRequests,
  rejectWithStatus,
  sendRequest,
  sendRequestTwice,
  type Request,
  type RequestHandler,
} from '../store/network';
import {applyChange, editRecord, type SavedVersion} from './changes';
import type {Action, SyncStep} from './steps';

const HANDLERS_BY_FAULT: Record<SyncStep['fault'], RequestHandler> = {
  none: sendRequest,
  offline: dropRequest,
  lostResponse: dropResponse,
  repeatedRequest: sendRequestTwice,
  serverError: request => rejectWithStatus(request, 503),
};

/** The real store behind an unreliable network, in a process that can die before any write. */
export class SimulatedDevice {
  readonly savedVersions: SavedVersion[] = [];
  device: Device;
  private readonly getNow: () => Date;
  /** Negative once the process is dead, after which no write reaches the storage. */
  private writesUntilCrash = Infinity;
  private firstPush: Request | undefined;

  constructor(device: Device, getNow: () => Date) {
    this.device = device;
    this.getNow = getNow;
    const {storage} = device.adapters;
    storage.setMany = this.injectCrash(storage.setMany);
    storage.removeMany = this.injectCrash(storage.removeMany);
  }

  async restartApp(): Promise<void> {
    this.writesUntilCrash = Infinity;
    this.device = await launchDevice(this.device.adapters, this.getNow);
  }

  /** Restarts the app if it crashed during `action`. */
  async runAction(
    action: Exclude<Action, {type: 'advanceClock'}>,
  ): Promise<void> {
    try {
      if (action.type === 'restart') {
        await this.restartApp();
      } else if (action.type === 'crashLater') {
        this.writesUntilCrash = action.writeCount;
      } else if (action.type === 'replayFirstPush') {
        await (this.firstPush && sendRequest(this.firstPush));
      } else if (action.type === 'sync') {
        await this.runSync(action);
      } else {
        this.savedVersions.push(...(await applyChange(this.device, action)));
      }
    } catch (error) {
      if (this.writesUntilCrash >= 0) {
        throw error;
      }
    }
    if (this.writesUntilCrash < 0) {
      await this.restartApp();
    }
  }

  private injectCrash<Input>(
    write: (input: Input) => Promise<void>,
  ): (input: Input) => Promise<void> {
    return async input => {
      this.writesUntilCrash -= 1;
      if (this.writesUntilCrash < 0) {
        throw new Error('Injected crash');
      }
      await write(input);
    };
  }

  private async runSync(step: SyncStep): Promise<void> {
    const routes = interceptRequests(this.device, async request => {
      const requestIndex = routes.length - 1;
      if (requestIndex === 0 && getRoute(request) === 'POST /sync') {
        this.firstPush ??= request;
        if (step.editsDuringPush) {
          await this.editPushedRecords(JSON.parse(request.data));
        }
      }
      return HANDLERS_BY_FAULT[
        requestIndex === step.faultRequestIndex ? step.fault : 'none'
      ](request);
    });
    await syncDevices(this.device);
  }

  private async editPushedRecords(batch: RecordSet): Promise<void> {
    for (const collection of COLLECTION_NAMES) {
      const record = batch[collection].at(0);
      if (record) {
        const content = {collection, recordIndex: 0, date: TEST_DATE};
        this.savedVersions.push(
          ...(await editRecord(this.device, record.id, content)),
        );
      }
    }
  }
}
