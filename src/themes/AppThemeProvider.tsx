import {useMemo} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import type {Appearance} from '../types/appearance';
import {AppThemeContext, createAppTheme} from './appTheme';
import {createPaperTheme} from './libraryThemes';

export function AppThemeProvider({
  appearance: {mode, accent},
  children,
}: PropsWithChildren<{appearance: Appearance}>): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = useMemo(() => createAppTheme(scheme, accent), [scheme, accent]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <AppThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </AppThemeContext>
  );
}
