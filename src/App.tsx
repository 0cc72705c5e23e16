import {useState} from 'react';
import type {ReactElement} from 'react';

import {AppProviders} from './AppProviders';
import {useAppLifecycle} from './hooks/app/useAppLifecycle';
import {useExerciseRefresh} from './hooks/exercises/useExerciseRefresh';
import {RootNavigator} from './navigation/RootNavigator';
import {createAppStore} from './store/createAppStore';
import type {Adapters} from './types/adapters';

function BackgroundTasks(): null {
  useAppLifecycle();
  useExerciseRefresh();
  return null;
}

export function App({adapters}: {adapters: Adapters}): ReactElement {
  const [store] = useState(() => createAppStore(adapters));
  return (
    <AppProviders adapters={adapters} store={store}>
      <BackgroundTasks />
      <RootNavigator />
    </AppProviders>
  );
}
