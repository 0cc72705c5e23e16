import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';

/** A thin card around a `SegmentedControl` that would otherwise be directly on the gradient. */
export function ControlCard({children}: PropsWithChildren): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View
      className="rounded-card p-1"
      style={{backgroundColor: colors.surface}}>
      {children}
    </View>
  );
}
