import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {useSubmission} from '../../../components/form/useSubmission';
import {showToast} from '../../../components/toast/showToast';
import {useSignIn} from '../../../hooks/account/useSignIn';
import {useCountdown} from '../useCountdown';

/** A new code invalidates the previous one, which may still be in transit. */
const RESEND_COOLDOWN_SECONDS = 30;

interface ResendCardProps {
  email: string;
  onResent: () => void;
}

export function ResendCard({email, onResent}: ResendCardProps): ReactElement {
  const {t} = useTranslation('signIn');
  const navigation = useNavigation();
  const {requestCode} = useSignIn();
  const {remainingSeconds, restartCountdown} = useCountdown(
    RESEND_COOLDOWN_SECONDS,
  );
  const codeRequest = useSubmission(async () => {
    await requestCode(email);
    restartCountdown();
    onResent();
    // Android draws the toast behind the keyboard.
    Keyboard.dismiss();
    showToast({message: t('code.resent')});
  });
  const isCooldownActive = remainingSeconds > 0;

  return (
    <Card>
      <EmptyState
        illustration="mail"
        title={t('code.helpTitle')}
        message={t('code.helpMessage')}>
        <ErrorNotice message={codeRequest.errorMessage} />
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('code.resend')}
            disabled={isCooldownActive}
            isBusy={codeRequest.isSubmitting}
            onPress={codeRequest.submit}
          />
          <Button
            variant="tonal"
            label={t('code.changeAddress')}
            onPress={() => navigation.dispatch(StackActions.popTo('Welcome'))}
          />
        </ButtonRow>
        {isCooldownActive && (
          <AppText
            variant="secondary"
            color="textSecondary"
            className="text-center">
            {t('code.resendCountdown', {count: remainingSeconds})}
          </AppText>
        )}
      </EmptyState>
    </Card>
  );
}
