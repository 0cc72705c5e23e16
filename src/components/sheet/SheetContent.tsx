import {useEffect, useRef} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {Keyboard, ScrollView, TextInput, View} from 'react-native';

/** Leaves room for the field's label. */
const FOCUSED_INPUT_MARGIN = 36;

export function SheetContent({children}: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // iOS does not scroll to a focused multiline input when the keyboard shrinks the sheet.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_x, y) => scrollRef.current?.scrollTo({y: y - FOCUSED_INPUT_MARGIN}),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      className="grow-0"
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}>
      <View ref={contentRef} className="gap-2.5 px-[18px] pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
