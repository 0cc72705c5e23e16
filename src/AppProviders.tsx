import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {SheetQueueProvider} from './components/sheet/SheetQueue';
import {ToastHost} from './components/toast/ToastHost';
import {AdaptersContext} from './contexts/AdaptersContext';
import {useAppearance} from './hooks/preferences/useAppearance';
import {i18n} from './i18n';
import {navigateToCategories} from './navigation/navigationRef';
import {EntrySheetsProvider} from './screens/logging/EntrySheetsProvider';
import type {AppStore} from './store/types';
import {AppThemeProvider} from './themes/AppThemeProvider';
import type {Adapters} from './types/adapters';

function UserInterfaceProviders({children}: PropsWithChildren): ReactElement {
  const {appearance} = useAppearance();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppThemeProvider appearance={appearance}>
          <SheetQueueProvider>
            <EntrySheetsProvider onCreateCategory={navigateToCategories}>
              {children}
            </EntrySheetsProvider>
          </SheetQueueProvider>
          <ToastHost />
        </AppThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function AppProviders({
  adapters,
  store,
  children,
}: PropsWithChildren<{adapters: Adapters; store: AppStore}>): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <UserInterfaceProviders>{children}</UserInterfaceProviders>
        </I18nextProvider>
      </StoreProvider>
    </AdaptersContext>
  );
}
