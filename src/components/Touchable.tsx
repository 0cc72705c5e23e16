import {cssInterop} from 'nativewind';
import type {ReactElement, ReactNode} from 'react';
import type {
  AccessibilityProps,
  Role,
  StyleProp,
  ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

const StyledRipple = cssInterop(TouchableRipple, {className: 'style'});

interface TouchableProps extends Pick<
  AccessibilityProps,
  'aria-checked' | 'aria-selected' | 'aria-expanded' | 'aria-busy'
> {
  /** The accessible name; a screen reader reads it instead of `children`. */
  label: string;
  role?: Role;
  onPress: () => void;
  disabled?: boolean;
  /** False keeps the press when an ancestor's pan responder claims the touch. */
  cancelable?: boolean;
  className?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a label, a role and press feedback. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  return (
    <StyledRipple
      borderless
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      {...rippleProps}>
      <>{children}</>
    </StyledRipple>
  );
}
