import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {useAppTheme} from '../../../themes/appTheme';

interface CategoryOptionProps {
  label: string;
  icon: LucideIcon;
  iconColor: string;
  /** Undefined makes the option a button instead of a radio. */
  isSelected?: boolean;
  onPress: () => void;
}

export function CategoryOption({
  label,
  icon: Icon,
  iconColor,
  isSelected,
  onPress,
}: CategoryOptionProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View className="min-w-[33.3%] max-w-full grow p-1">
      <Touchable
        role={isSelected === undefined ? 'button' : 'radio'}
        label={label}
        aria-checked={isSelected}
        onPress={onPress}
        className="min-h-[72px] grow items-center justify-center gap-1 rounded-field border-2 p-1"
        style={{
          backgroundColor: isSelected
            ? colors.primaryContainer
            : colors.surfaceVariant,
          borderColor: isSelected ? colors.primary : colors.surfaceVariant,
        }}>
        <Icon size={24} color={iconColor} />
        <AppText
          variant={isSelected ? 'secondaryLabel' : 'secondary'}
          className="max-w-full text-center">
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}
