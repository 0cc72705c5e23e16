import {type BrowserContext, expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {
  type Account,
  completeOnboarding,
  pushRecords,
  signInWithCode,
} from '../../dev/backend/accounts';
import {readMailedCode} from '../../dev/backend/mailbox';
import {createAccountDiary} from '../../dev/demoAccounts';
import type {DemoDiaryName} from '../../dev/simulator/demoDiaries';
import type {RecordSet} from '../../src/types/records';
import {TEST_NOW} from '../factories';
import {collectPageErrors, seedBrowserStorage} from './device';
import {test as serverTest} from './serverFixtures';

interface AccountSeed {
  records?: Partial<RecordSet> | ((userId: string) => Partial<RecordSet>);
  /** A demo diary that ends the day before `now`. A collection of `records` replaces the diary's. */
  demoDiary?: DemoDiaryName;
  /** False leaves the account before the eligibility questions. */
  isOnboarded?: boolean;
}

interface SeededAccount extends Account {
  records: Partial<RecordSet>;
}

interface Fixtures {
  /** Where each device's clock starts. The server refuses entries in its own future. */
  now: string;
  /** An address that no other test uses. */
  email: string;
  /** A test fails unless this is empty at its end. */
  pageErrors: string[];
  /** Waits for the next code that is mailed to `email`. */
  readCode(): Promise<string>;
  /** Creates the account of `email` through the public API. */
  createAccount(seed?: AccountSeed): Promise<SeededAccount>;
  /** Creates the account of `email` and launches the app in `page`, signed in. */
  launchSignedIn(seed?: AccountSeed): Promise<SeededAccount>;
  /** Launches the app on a second device, signed in to the account of `email`. */
  launchSecondDevice(): Promise<Page>;
}

async function prepareContext(
  context: BrowserContext,
  now: string,
  pageErrors: string[],
): Promise<void> {
  collectPageErrors(context, pageErrors);
  await context.clock.install({time: now});
}

/** A route handler that is still running would fail the test when `context` closes. */
function removeRoutes(context: BrowserContext): Promise<void> {
  return context.unrouteAll({behavior: 'ignoreErrors'});
}

export const test = serverTest.extend<Fixtures>({
  now: [TEST_NOW, {option: true}],
  email: ({}, provide) =>
    provide(`sam.${randomUUID().slice(0, 8)}@example.com`),
  pageErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'unexpected page errors').toEqual([]);
  },
  context: async ({context, now, pageErrors}, provide) => {
    await prepareContext(context, now, pageErrors);
    await provide(context);
    await removeRoutes(context);
  },
  readCode: ({server, email}, provide) =>
    provide(() => readMailedCode(server, email)),
  createAccount: ({server, email, now, timezoneId}, provide) =>
    provide(async (seed = {}) => {
      const clock = {now: new Date(now), timeZone: timezoneId ?? 'UTC'};
      const newAccount = await signInWithCode(server, email);
      const account =
        seed.isOnboarded === false
          ? newAccount
          : await completeOnboarding(newAccount, clock.now);
      const userId = account.user.id;
      const records = {
        ...(seed.demoDiary &&
          createAccountDiary(seed.demoDiary, userId, clock)),
        ...(typeof seed.records === 'function'
          ? seed.records(userId)
          : seed.records),
      };
      await pushRecords(account, records);
      return {...account, records};
    }),
  launchSignedIn: ({page, createAccount}, provide) =>
    provide(async seed => {
      const account = await createAccount(seed);
      await seedBrowserStorage(page, account);
      await page.goto('/');
      return account;
    }),
  launchSecondDevice: async (
    {browser, server, email, now, pageErrors},
    provide,
  ) => {
    const context = await browser.newContext();
    await prepareContext(context, now, pageErrors);
    await provide(async () => {
      const page = await context.newPage();
      await seedBrowserStorage(page, {
        ...(await signInWithCode(server, email)),
        records: {},
      });
      await page.goto('/');
      return page;
    });
    await removeRoutes(context);
    await context.close();
  },
});

export {expect};
