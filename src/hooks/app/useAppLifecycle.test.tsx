import {render} from '@testing-library/react-native';
import type {AppStateStatus} from 'react-native';

import {emitAppState} from '../../../test/interactions';
import {advanceTime} from '../../../test/render';
import {createSeededAdapters} from '../../../test/store/devices';
import {AppProviders} from '../../AppProviders';
import {createAppStore} from '../../store/createAppStore';
import {selectCategories} from '../../store/records/selectors';
import type {User} from '../../types/records';
import {useAppLifecycle} from './useAppLifecycle';

function Lifecycle() {
  useAppLifecycle();
  return null;
}

async function renderLifecycle(user?: Partial<User>) {
  jest.useFakeTimers();
  const adapters = await createSeededAdapters({user});
  const store = createAppStore(adapters);
  await render(
    <AppProviders adapters={adapters} store={store}>
      <Lifecycle />
    </AppProviders>,
  );
  await advanceTime(0);
  return store;
}

it('creates the starter categories with their translated names', async () => {
  const store = await renderLifecycle();

  expect(selectCategories(store.getState()).map(({name}) => name)).toContain(
    'Desk work',
  );
});

it('creates no categories before onboarding', async () => {
  const store = await renderLifecycle({eligibleAt: null});

  expect(selectCategories(store.getState())).toEqual([]);
});

it.each<[AppStateStatus, boolean]>([
  ['background', false],
  ['inactive', true],
])('maps the app state %s to isForeground %s', async (status, expected) => {
  const store = await renderLifecycle();

  await emitAppState(status);

  expect(store.getState().app.isForeground).toBe(expected);
});
