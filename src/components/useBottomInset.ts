import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsKeyboardVisible} from './useIsKeyboardVisible';

/** The bottom safe-area inset, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : insets.bottom;
}
