import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FieldError} from '../../../components/FieldError';
import {Touchable} from '../../../components/Touchable';
import {useAppTheme} from '../../../themes/appTheme';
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
  const {colors} = useAppTheme();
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
    <View className="gap-1.5 py-3.5">
      {/* The answers wrap below the question on a narrow screen or with large text. */}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <AppText variant="label" className="grow-[100] basis-44">
          {question}
        </AppText>
        <View
          role="radiogroup"
          aria-label={question}
          className="grow flex-row gap-1.5">
          {[true, false].map(answer => {
            const label = t(answer ? 'yes' : 'no');
            const isSelected = answer === field.value;
            return (
              <Touchable
                key={label}
                role="radio"
                label={label}
                aria-checked={isSelected}
                onPress={() => field.onChange(answer)}
                className="min-h-button min-w-16 grow items-center justify-center rounded-field px-4"
                style={{
                  backgroundColor: isSelected
                    ? colors.primary
                    : colors.surfaceVariant,
                }}>
                <AppText
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'text'}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
