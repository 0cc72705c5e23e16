import {useEffect, useRef, useState} from 'react';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {
  Dimensions,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppTheme} from '../../themes/appTheme';
import {useBottomInset} from '../useBottomInset';
import {DiscardPrompt} from './DiscardPrompt';
import {SheetContent} from './SheetContent';
import {SheetHeader} from './SheetHeader';
import type {SheetHeaderProps} from './SheetHeader';
import {useIsFirstInSheetQueue} from './SheetQueue';
import type {SheetControl} from './useSheet';

const ANIMATION_DURATION_MS = 220;
// react-native-animatable replaces a duration of 0 with 1000 ms.
const REDUCED_MOTION_DURATION_MS = 1;
const VERTICAL_MARGIN = 14;

const styles = StyleSheet.create({modal: {margin: 0}});

interface SheetProps extends PropsWithChildren, SheetHeaderProps {
  control: SheetControl;
  /** The main action, fixed below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks for confirmation before the user dismisses the sheet. */
  hasUnsavedInput?: boolean;
}

export function Sheet({
  control,
  footer,
  hasUnsavedInput = false,
  children,
  ...headerProps
}: SheetProps): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFirstInQueue = useIsFirstInSheetQueue();
  const wasPresentedRef = useRef(false);
  const durationMs = useReducedMotion()
    ? REDUCED_MOTION_DURATION_MS
    : ANIMATION_DURATION_MS;
  const [hasEntered, setHasEntered] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // A sheet that closes while it is queued has no exit animation, so onModalHide never runs.
  useEffect(() => {
    if (!control.isOpen && !wasPresentedRef.current) {
      control.handleHidden();
    }
  }, [control]);

  function requestDismissal(): void {
    if (hasUnsavedInput) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    } else {
      control.close();
    }
  }

  return (
    <Modal
      isVisible={control.isOpen && isFirstInQueue}
      aria-label={headerProps.title}
      onBackButtonPress={requestDismissal}
      onModalWillShow={() => {
        wasPresentedRef.current = true;
      }}
      onModalShow={() => setHasEntered(true)}
      onModalWillHide={Keyboard.dismiss}
      onModalHide={control.handleHidden}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.backdrop}
      backdropOpacity={0.55}
      deviceHeight={Dimensions.get('screen').height}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}>
      {/* An Android modal is a separate window and needs its own gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <Pressable
            accessible={false}
            tabIndex={-1}
            // The second tap of a double tap on the opening button lands here.
            disabled={!hasEntered}
            onPress={requestDismissal}
            className="grow"
            style={{height: insets.top + VERTICAL_MARGIN}}
          />
          <View
            onAccessibilityEscape={requestDismissal}
            pointerEvents={control.isOpen ? 'auto' : 'none'}
            className="w-full max-w-[600px] shrink self-center rounded-t-sheet"
            style={{
              backgroundColor: colors.surface,
              paddingBottom: bottomInset + VERTICAL_MARGIN,
            }}>
            <SheetHeader {...headerProps} onDismiss={requestDismissal} />
            <SheetContent>{children}</SheetContent>
            <View className="gap-2.5 px-[18px] pt-3">
              {isConfirmingDiscard ? (
                <DiscardPrompt
                  onDiscard={control.close}
                  onCancel={() => setIsConfirmingDiscard(false)}
                />
              ) : (
                footer
              )}
            </View>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
