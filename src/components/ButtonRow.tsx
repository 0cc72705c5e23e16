import {Children} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

/**
 * Lays two buttons out at equal widths, and stacks them when a label does not
 * fit. The minimum width is under 50% so that rounding cannot wrap the row.
 */
export function ButtonRow({children}: PropsWithChildren): ReactElement {
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {Children.map(
        children,
        child =>
          child && (
            <View className="min-w-[49.9%] max-w-full grow p-[5px]">
              {child}
            </View>
          ),
      )}
    </View>
  );
}
