import {Children} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({children}: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(
        children,
        child =>
          child && <View className="min-w-[46%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}
