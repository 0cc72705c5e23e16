import {useState} from 'react';
import type {RefreshControlProps} from 'react-native';

import {useAppTheme} from '../themes/appTheme';

/** Props for a themed `RefreshControl` that spins until `onRefresh` settles. */
export function useRefreshControlProps(
  onRefresh?: () => Promise<unknown>,
): RefreshControlProps {
  const {colors} = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.text,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
