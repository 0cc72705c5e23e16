import type {ReactElement} from 'react';

import type {ColorRole} from '../themes/palettes';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabelledAction {
  color?: ColorRole;
  disabled?: boolean;
  cancelable?: boolean;
  className?: string;
}

/** For cards and sheets only: `primary` has too little contrast on the gradient. */
export function TextButton({
  label,
  onPress,
  color = 'primary',
  disabled = false,
  cancelable,
  className = '',
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      cancelable={cancelable}
      className={`min-h-target min-w-target max-w-full items-center justify-center rounded-tile p-2 ${className}`}>
      <AppText
        variant="secondaryLabel"
        color={disabled ? 'textSecondary' : color}>
        {label}
      </AppText>
    </Touchable>
  );
}
