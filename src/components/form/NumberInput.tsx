import type {ReactElement} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {useAppTheme} from '../../themes/appTheme';
import {SCALE_CAP_PROPS} from '../AppText';

interface NumberInputProps extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'placeholder' | 'style'
> {
  label: string;
  className: string;
}

/** An unframed input for the number between a minus and a plus button. */
export function NumberInput({
  label,
  className,
  ...inputProps
}: NumberInputProps): ReactElement {
  const {colors, isDark} = useAppTheme();
  return (
    <TextInput
      accessibilityLabel={label}
      inputMode="numeric"
      // The iOS number pad has no Done key without this hint.
      enterKeyHint="done"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      selectTextOnFocus
      className={`p-0 outline-none ${className}`}
      {...SCALE_CAP_PROPS}
      {...inputProps}
    />
  );
}
