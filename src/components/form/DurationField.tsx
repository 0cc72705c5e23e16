import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  MAX_DURATION_MINUTES,
  MIN_DURATION_MINUTES,
} from '../../constants/limits';
import {useAppTheme} from '../../themes/appTheme';
import {AppText} from '../AppText';
import {FieldError} from '../FieldError';
import {Stepper} from '../Stepper';
import {parseDuration} from './durationRules';
import {NumberInput} from './NumberInput';

const STEP_MINUTES = 5;

interface DurationFieldProps {
  label: string;
  /** The typed minutes, which can be empty or out of range. */
  value: string;
  onChange: (value: string) => void;
  errorMessage?: string;
}

export function DurationField({
  label,
  value,
  onChange,
  errorMessage,
}: DurationFieldProps): ReactElement {
  const {t} = useTranslation('logging');
  const {colors} = useAppTheme();
  const stepCount = (parseDuration(value) ?? 0) / STEP_MINUTES;

  function setStepCount(newStepCount: number): void {
    onChange(
      String(
        clamp(
          newStepCount * STEP_MINUTES,
          MIN_DURATION_MINUTES,
          MAX_DURATION_MINUTES,
        ),
      ),
    );
  }

  return (
    <View className="gap-1">
      <Stepper
        label={label}
        decrement={{
          label: t('duration.decrease'),
          onPress: () => setStepCount(Math.ceil(stepCount) - 1),
        }}
        increment={{
          label: t('duration.increase'),
          onPress: () => setStepCount(Math.floor(stepCount) + 1),
        }}>
        <View className="flex-row items-center gap-1">
          <NumberInput
            label={t('duration.minutes')}
            value={value}
            onChangeText={onChange}
            className="h-target w-target text-right font-rubik-medium text-input-heading"
            style={{color: errorMessage ? colors.trigger : colors.text}}
          />
          <AppText variant="heading" isScaleCapped aria-hidden className="pr-4">
            {t('duration.unit')}
          </AppText>
        </View>
      </Stepper>
      <FieldError message={errorMessage} />
    </View>
  );
}
