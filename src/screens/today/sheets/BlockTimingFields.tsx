import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {DurationField} from '../../../components/form/DurationField';
import {useDurationRules} from '../../../components/form/durationRules';
import {StartTimeField} from './StartTimeField';
import type {BlockFormValues} from './useBlockForm';

interface BlockTimingFieldsProps {
  control: Control<BlockFormValues>;
  /** The values would make a block start after midnight. */
  isPastMidnight: boolean;
}

export function BlockTimingFields({
  control,
  isPastMidnight,
}: BlockTimingFieldsProps): ReactElement {
  const {t} = useTranslation('today');
  const duration = useController({
    control,
    name: 'duration',
    rules: useDurationRules(),
  });
  const start = useController({control, name: 'startMinute'});

  return (
    <>
      <DurationField
        label={t('edit.duration')}
        value={duration.field.value}
        onChange={duration.field.onChange}
        errorMessage={duration.fieldState.error?.message}
      />
      <StartTimeField
        minuteOfDay={start.field.value}
        onChange={start.field.onChange}
        errorMessage={isPastMidnight ? t('edit.pastMidnight') : undefined}
      />
    </>
  );
}
