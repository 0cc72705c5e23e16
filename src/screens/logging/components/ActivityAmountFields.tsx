import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DurationField} from '../../../components/form/DurationField';
import {
  parseDuration,
  useDurationRules,
} from '../../../components/form/durationRules';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {ActivityFormValues} from '../../../hooks/logging/useActivityForm';
import {EffortField} from './EffortField';

const PRESET_DURATIONS = [15, 30, 45, 60, 90];
const USER_INPUT_OPTIONS = {
  shouldTouch: true,
  shouldDirty: true,
  shouldValidate: true,
};

/** The duration and effort of an activity. */
export function ActivityAmountFields({
  form: {control, setValue},
}: {
  form: UseFormReturn<ActivityFormValues>;
}): ReactElement {
  const {t} = useTranslation(['logging', 'common']);
  const duration = useController({
    control,
    name: 'duration',
    rules: useDurationRules(),
  });
  const effort = useController({control, name: 'effort'});

  function setDuration(minutes: string | number): void {
    setValue('duration', String(minutes), USER_INPUT_OPTIONS);
  }

  return (
    <>
      <View className="gap-1.5">
        <DurationField
          label={t('activity.duration')}
          value={duration.field.value}
          onChange={setDuration}
          errorMessage={duration.fieldState.error?.message}
        />
        <SegmentedControl
          label={t('activity.duration')}
          options={PRESET_DURATIONS.map(minutes => ({
            value: minutes,
            label: String(minutes),
            accessibilityLabel: t('common:minutesShort', {count: minutes}),
          }))}
          value={parseDuration(duration.field.value)}
          onChange={setDuration}
        />
      </View>
      <EffortField
        value={effort.field.value}
        onChange={value => setValue('effort', value, USER_INPUT_OPTIONS)}
      />
    </>
  );
}
