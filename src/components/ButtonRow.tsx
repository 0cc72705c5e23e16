import {Children} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({children}: PropsWithChildren): ReactElement {
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {Children.map(
        children,
        child =>
          child && (
            <View className="min-w-[45%] max-w-full grow p-[5px]">{child}</View>
          ),
      )}
    </View>
  );
}
