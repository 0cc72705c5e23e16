import type {LucideIcon} from 'lucide-react-native';
import {useState} from 'react';
import type {ReactElement, ReactNode, Ref} from 'react';
import {TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'onFocus' | 'onBlur'
> {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelInline?: boolean;
  icon?: LucideIcon;
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelInline = false,
  icon: Icon,
  hint,
  errorMessage,
  trailing,
  className = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, isDark} = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.surfaceVariant;

  return (
    <View className="gap-1.5">
      {!isLabelInline && (
        <AppText variant="secondary" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        className="min-h-button flex-row items-center gap-2.5 rounded-field border-2 px-3"
        style={{
          backgroundColor: colors.surfaceVariant,
          borderColor: errorMessage ? colors.trigger : validBorderColor,
        }}>
        {Icon && (
          <View>
            <Icon size={20} color={colors.textSecondary} />
          </View>
        )}
        <TextInput
          accessibilityLabel={label}
          placeholder={isLabelInline ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          className={`max-h-32 min-h-target min-w-0 flex-1 px-0 py-3.5 font-rubik-regular text-input outline-none ${className}`}
          style={{color: colors.text}}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing && <View className="-mr-2.5">{trailing}</View>}
      </View>
      <FieldError message={errorMessage} />
      {hint !== undefined && !errorMessage && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
