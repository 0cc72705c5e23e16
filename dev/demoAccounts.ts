import {HttpStatusCode, isAxiosError} from 'axios';

import {getStarterCategoryId} from '../src/utils/recordIds';
import {
  completeOnboarding,
  pushRecords,
  signInWithCode,
} from './backend/accounts';
import type {Backend} from './backend/configuration';
import type {SimulatedDiary} from './simulator/createDiary';
import {createDemoDiary, type DemoDiaryName} from './simulator/demoDiaries';

interface DemoAccount {
  email: string;
  description: string;
  diaryName: DemoDiaryName | null;
}

export const DEMO_PASSWORD = 'evenday-demo';

export const DEMO_ACCOUNTS: DemoAccount[] = [
  {
    email: 'new@example.com',
    description: 'starts at the eligibility questions',
    diaryName: null,
  },
  {email: 'day3@example.com', description: '3 days logged', diaryName: 'day3'},
  {
    email: 'day6@example.com',
    description: '6 days logged: log an activity and pain to get a plan',
    diaryName: 'day6',
  },
  {
    email: 'week12@example.com',
    description: '12 weeks, with gaps and a flare',
    diaryName: 'twelveWeeks',
  },
];

/** Returns a demo diary on the starter categories that the app creates for `userId`. */
export function createAccountDiary(
  diaryName: DemoDiaryName,
  userId: string,
  clock: {now: Date; timeZone: string},
): SimulatedDiary {
  return createDemoDiary(diaryName, {
    ...clock,
    getCategoryId: key => getStarterCategoryId(userId, key),
  });
}

async function seedDemoAccount(
  backend: Backend,
  {email, diaryName}: DemoAccount,
  now: Date,
): Promise<void> {
  const account = await signInWithCode(backend, email);
  // The password is set last, so it marks a completely seeded account.
  if (account.user.hasPassword) {
    return;
  }
  if (diaryName !== null) {
    const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
    const diary = createAccountDiary(diaryName, account.user.id, {
      now,
      timeZone,
    });
    await completeOnboarding(account, now);
    await pushRecords(account, diary);
  }
  await account.http.put('/account/password', {password: DEMO_PASSWORD});
}

function isDeletedAccountError(error: unknown): boolean {
  return isAxiosError(error) && error.status === HttpStatusCode.Forbidden;
}

/**
 * Creates the demo accounts that have never existed, with diaries that end on
 * the day before `now`.
 */
export async function seedDemoAccounts(
  backend: Backend,
  now: Date,
): Promise<void> {
  for (const demoAccount of DEMO_ACCOUNTS) {
    try {
      await seedDemoAccount(backend, demoAccount, now);
    } catch (error) {
      if (!isDeletedAccountError(error)) {
        throw error;
      }
    }
  }
}
