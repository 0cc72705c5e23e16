import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GradientBackdrop} from './GradientBackdrop';
import {useBottomInset} from './useBottomInset';

const SCREEN_MARGIN = 12;
const TOAST_CLEARANCE = 72;

/** Bottom padding that lets content scroll clear of the home indicator, or of the tab bar and a toast. */
export function useBottomPadding(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = useBottomInset();
  return tabBarHeight === undefined
    ? bottomInset + SCREEN_MARGIN
    : tabBarHeight + TOAST_CLEARANCE;
}

/** Gradient, top safe area and keyboard avoidance. Use it directly around a virtualised list. */
export function ScreenFrame({children}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <GradientBackdrop />
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className="w-full max-w-[600px] flex-1 self-center"
          style={{
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
