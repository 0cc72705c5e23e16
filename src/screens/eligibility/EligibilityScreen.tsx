import {Fragment, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ErrorNotice} from '../../components/ErrorNotice';
import {useSubmission} from '../../components/form/useSubmission';
import {OnboardingStep} from '../../components/OnboardingStep';
import {useOnboarding} from '../../hooks/account/useOnboarding';
import {QuestionField} from './components/QuestionField';
import {SignOutRow} from './components/SignOutRow';
import {
  type Answers,
  hasDisqualifyingAnswer,
  needsCrisisAdvice,
  QUESTIONS,
} from './eligibility';

export function EligibilityScreen(): ReactElement {
  const {t} = useTranslation(['eligibility', 'common']);
  const {confirmEligible, markNotSuitable} = useOnboarding();
  const {control, handleSubmit, formState} = useForm<Answers>();
  const {submit, isSubmitting, errorMessage} = useSubmission(
    handleSubmit(answers =>
      hasDisqualifyingAnswer(answers)
        ? markNotSuitable({needsCrisisAdvice: needsCrisisAdvice(answers)})
        : confirmEligible(),
    ),
  );
  const unansweredCount = Object.keys(formState.errors).length;

  return (
    <OnboardingStep
      stepNumber={1}
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        <>
          <ErrorNotice
            message={
              unansweredCount > 0
                ? t('unanswered', {count: unansweredCount})
                : errorMessage
            }
          />
          <Button
            label={t('common:actions.continue')}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <Card isList>
        {QUESTIONS.map(({key}, index) => (
          <Fragment key={key}>
            {index > 0 && <Divider />}
            <QuestionField control={control} name={key} />
          </Fragment>
        ))}
      </Card>
      <Card isList>
        <SignOutRow />
      </Card>
    </OnboardingStep>
  );
}
