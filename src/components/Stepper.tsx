import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import type {LabelledAction} from './TextButton';

type StepAction = LabelledAction & {disabled?: boolean};

interface StepperProps extends PropsWithChildren {
  label: string;
  decrement: StepAction;
  increment: StepAction;
}

/** A labelled row with minus and plus buttons around the value in `children`. */
export function Stepper({
  label,
  decrement,
  increment,
  children,
}: StepperProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-1">
      <AppText variant="label">{label}</AppText>
      <View className="max-w-full flex-row items-center">
        <IconButton icon={Minus} {...decrement} />
        <View className="min-w-[100px] shrink items-center">{children}</View>
        <IconButton icon={Plus} {...increment} />
      </View>
    </View>
  );
}
