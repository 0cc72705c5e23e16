import {StackActions, useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {useSubmission} from '../../../components/form/useSubmission';
import {useLogExercise} from '../../../hooks/exercises/useLogExercise';
import {useActivitySavedToast} from '../../../hooks/logging/useActivitySavedToast';
import type {Exercise} from '../../../types/exercises';

interface DoneFooterProps extends PropsWithChildren {
  exercise: Exercise;
  durationMin: number;
  disabled?: boolean;
}

/** The Done button. It is the secondary action when `children` holds a primary one. */
export function DoneFooter({
  exercise,
  durationMin,
  disabled,
  children,
}: DoneFooterProps): ReactElement {
  const {t} = useTranslation(['exercises', 'common']);
  const navigation = useNavigation();
  const logExercise = useLogExercise(exercise);
  const showSavedToast = useActivitySavedToast();
  const {submit, isSubmitting, errorMessage} = useSubmission(async () => {
    const {deleteEntry} = await logExercise(durationMin);
    navigation.dispatch(StackActions.popTo('Tabs'));
    showSavedToast(
      t('logged', {title: exercise.title, count: durationMin}),
      deleteEntry,
    );
  });

  return (
    <>
      <ErrorNotice message={errorMessage} />
      <ButtonRow>
        <Button
          label={t('common:actions.done')}
          icon={Check}
          variant={children ? 'surface' : 'primary'}
          disabled={disabled}
          isBusy={isSubmitting}
          onPress={submit}
        />
        {children}
      </ButtonRow>
    </>
  );
}
