import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {useAppTheme} from '../themes/appTheme';
import type {ColorRole} from '../themes/palettes';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const VARIANT_ROLES = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  tonal: {foreground: 'primary', background: 'primaryContainer'},
  surface: {foreground: 'primary', background: 'surface'},
  danger: {foreground: 'onTrigger', background: 'trigger'},
  dangerTonal: {foreground: 'trigger', background: 'triggerContainer'},
} as const satisfies Record<string, Record<string, ColorRole>>;

const DISABLED_ROLES = {
  foreground: 'textSecondary',
  background: 'surfaceVariant',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Use `tonal` on a card and `surface` on the gradient. */
  variant?: keyof typeof VARIANT_ROLES;
  icon?: LucideIcon;
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  disabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const {colors} = useAppTheme();
  const {foreground, background} = disabled
    ? DISABLED_ROLES
    : VARIANT_ROLES[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      className={`min-h-button max-w-full flex-row items-center justify-center gap-1.5 rounded-card px-3 py-2 ${className}`}
      style={{backgroundColor: colors[background]}}>
      {isBusy && (
        <View aria-hidden>
          <ActivityIndicator size={20} color={colors[foreground]} />
        </View>
      )}
      {Icon && !isBusy && (
        <View>
          <Icon size={20} color={colors[foreground]} />
        </View>
      )}
      <AppText
        variant="label"
        color={foreground}
        className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
