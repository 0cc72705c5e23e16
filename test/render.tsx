import {
  type NavigationAction,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import type {ComponentType} from 'react';

import {App} from '../src/App';
import {AppProviders} from '../src/AppProviders';
import {startApp} from '../src/store/app/startApp';
import {createAppStore} from '../src/store/createAppStore';
import type {AppStore} from '../src/store/types';
import {
  createTestAdapters,
  type TestAdapters,
} from './adapters/createTestAdapters';
import {TEST_NOW} from './factories';
import {type DeviceSeed, seedDevice} from './store/seedDevice';

interface RenderOptions extends DeviceSeed {
  adapters?: TestAdapters;
  /** The time at which Jest's fake timers start. */
  now?: string;
  /** False leaves the storage of `adapters` unchanged: empty, or as an earlier launch left it. */
  isSeeded?: boolean;
}

interface RenderedScreen {
  adapters: TestAdapters;
  store: AppStore;
  /** Every navigation that the screen requested. No other route exists. */
  navigationActions: NavigationAction[];
}

const Stack = createNativeStackNavigator();

async function prepareDevice({
  adapters = createTestAdapters(),
  now = TEST_NOW,
  isSeeded = true,
  ...seed
}: RenderOptions): Promise<TestAdapters> {
  jest.useFakeTimers();
  jest.setSystemTime(new Date(now));
  if (isSeeded) {
    await seedDevice(adapters, seed);
  }
  return adapters;
}

/** Advances the fake timers and renders the result. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Launches the whole app, offline and signed in. */
export async function renderApp(
  options: RenderOptions = {},
): Promise<{adapters: TestAdapters}> {
  const adapters = await prepareDevice(options);
  await render(<App adapters={adapters} />);
  await advanceTime(0);
  return {adapters};
}

/** Renders one screen on a new, loaded store, offline and signed in. */
export async function renderScreen(
  Screen: ComponentType,
  {params, ...options}: RenderOptions & {params?: object} = {},
): Promise<RenderedScreen> {
  const adapters = await prepareDevice(options);
  const store = createAppStore(adapters);
  const navigationActions: NavigationAction[] = [];
  store.dispatch(startApp());
  await advanceTime(0);

  await render(
    <AppProviders adapters={adapters} store={store}>
      <NavigationContainer
        onUnhandledAction={action => navigationActions.push(action)}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen
            name="ScreenUnderTest"
            component={Screen}
            initialParams={params}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await advanceTime(0);
  return {adapters, store, navigationActions};
}
