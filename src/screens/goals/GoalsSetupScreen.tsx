import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {ErrorNotice} from '../../components/ErrorNotice';
import {useSubmission} from '../../components/form/useSubmission';
import {OnboardingStep} from '../../components/OnboardingStep';
import {MAX_GOAL_COUNT} from '../../constants/limits';
import {useOnboarding} from '../../hooks/account/useOnboarding';
import {useGoals} from '../../hooks/goals/useGoals';
import {GoalsEditor} from './components/GoalsEditor';

export function GoalsSetupScreen(): ReactElement {
  const {t} = useTranslation('goals');
  const hasGoals = useGoals().length > 0;
  const {finishGoalsSetup} = useOnboarding();
  const {submit, isSubmitting, errorMessage} = useSubmission(finishGoalsSetup);

  return (
    <OnboardingStep
      stepNumber={3}
      title={t('setup.title')}
      subtitle={t('setup.subtitle', {limit: MAX_GOAL_COUNT})}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            variant={hasGoals ? 'primary' : 'surface'}
            label={t(hasGoals ? 'setup.finish' : 'setup.skip')}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <GoalsEditor />
    </OnboardingStep>
  );
}
