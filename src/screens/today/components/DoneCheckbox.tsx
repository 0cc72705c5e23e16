import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from '../../../components/Touchable';
import {useAppTheme} from '../../../themes/appTheme';

interface DoneCheckboxProps {
  label: string;
  isDone: boolean;
  onPress: () => void;
}

/** Disabled once checked, so that a double tap does not uncheck it. */
export function DoneCheckbox({
  label,
  isDone,
  onPress,
}: DoneCheckboxProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isDone}
      disabled={isDone}
      onPress={onPress}
      className="-mx-2 h-target w-target items-center justify-center rounded-full">
      <View
        className="h-8 w-8 items-center justify-center rounded-full border-2"
        style={{
          borderColor: isDone ? colors.primary : colors.outline,
          backgroundColor: isDone ? colors.primary : colors.surface,
        }}>
        {isDone && <Check size={18} strokeWidth={3} color={colors.onPrimary} />}
      </View>
    </Touchable>
  );
}
