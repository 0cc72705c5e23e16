import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {useAppTheme} from '../themes/appTheme';
import type {ColorRole} from '../themes/palettes';
import {Touchable} from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorRole;
  background?: ColorRole;
  diameter?: 48 | 56 | 76;
  disabled?: boolean;
}

const ICON_TO_DIAMETER_RATIO = 0.44;

export function IconButton({
  label,
  icon: Icon,
  onPress,
  color = 'text',
  background = 'surfaceVariant',
  diameter = 48,
  disabled = false,
}: IconButtonProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      className="items-center justify-center rounded-full"
      style={{
        width: diameter,
        height: diameter,
        backgroundColor: colors[background],
      }}>
      <Icon
        size={Math.round(diameter * ICON_TO_DIAMETER_RATIO)}
        color={colors[color]}
        strokeOpacity={disabled ? 0.3 : 1}
      />
    </Touchable>
  );
}
