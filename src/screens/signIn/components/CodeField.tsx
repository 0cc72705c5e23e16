import times from 'lodash/times';
import {useState} from 'react';
import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FieldError} from '../../../components/FieldError';
import {useAppTheme} from '../../../themes/appTheme';
import {CODE_LENGTH, parseCodeInput} from '../codeInput';

interface CodeFieldProps {
  value: string;
  /** Called only when the digits change. */
  onChange: (code: string) => void;
  errorMessage?: string;
  ref: Ref<TextInput>;
}

/** One input over a row of digit cells, so that paste, autofill and screen readers see a single field. */
export function CodeField({
  value,
  onChange,
  errorMessage,
  ref,
}: CodeFieldProps): ReactElement {
  const {t} = useTranslation('signIn');
  const {colors, isDark} = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inactiveBorderColor = errorMessage ? colors.trigger : colors.divider;

  function handleChangeText(text: string): void {
    const code = parseCodeInput(text, value);
    if (code !== value) {
      onChange(code);
    }
  }

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-1.5">
          {times(CODE_LENGTH, index => (
            <View
              key={index}
              className="h-16 flex-1 items-center justify-center rounded-field border-2"
              style={{
                backgroundColor: colors.surfaceVariant,
                borderColor:
                  isFocused && index === value.length
                    ? colors.primary
                    : inactiveBorderColor,
              }}>
              <AppText variant="title" isScaleCapped>
                {value.charAt(index)}
              </AppText>
            </View>
          ))}
        </View>
        {/* Only the text is transparent: iOS delivers no touches to a view with opacity 0. */}
        <TextInput
          ref={ref}
          accessibilityLabel={t('code.label', {length: CODE_LENGTH})}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoFocus
          className="absolute inset-0 text-[1px] text-transparent outline-none"
        />
      </View>
      <FieldError message={errorMessage} />
      {!errorMessage && (
        <AppText variant="secondary" color="textSecondary">
          {t('code.hint')}
        </AppText>
      )}
    </View>
  );
}
