import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FieldError} from '../../../components/FieldError';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {hasDisqualifyingAnswer} from '../eligibility';
import type {Answers, QuestionKey} from '../eligibility';

interface QuestionFieldProps {
  control: Control<Answers>;
  name: QuestionKey;
}

export function QuestionField({
  control,
  name,
}: QuestionFieldProps): ReactElement {
  const {t} = useTranslation('eligibility');
  const {field, fieldState} = useController({
    control,
    name,
    rules: {
      // One disqualifying answer decides the result, so no further health details are required.
      validate: (answer, answers) =>
        answer !== undefined ||
        hasDisqualifyingAnswer(answers) ||
        t('answerRequired'),
    },
  });
  const question = t(`questions.${name}`);

  return (
    <View className="gap-2">
      <AppText variant="label">{question}</AppText>
      <SegmentedControl
        label={question}
        options={[
          {value: true, label: t('yes')},
          {value: false, label: t('no')},
        ]}
        value={field.value ?? null}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
