import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  label,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  const {colors} = useAppTheme();
  const Icon = isChecked ? SquareCheck : Square;
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-target flex-row items-center gap-2.5 rounded-field p-3"
      style={{backgroundColor: colors.primaryContainer}}>
      <View>
        <Icon size={24} color={colors.primary} />
      </View>
      <AppText variant="secondaryLabel" color="primary" className="flex-1">
        {label}
      </AppText>
    </Touchable>
  );
}
