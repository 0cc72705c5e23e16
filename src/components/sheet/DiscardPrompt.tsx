import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {useAnnouncement} from '../useAnnouncement';

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardPrompt({
  onDiscard,
  onCancel,
}: DiscardPromptProps): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(t('discard.question'));
  return (
    <>
      <AppText variant="label" role="alert" className="text-center">
        {t('discard.question')}
      </AppText>
      <ButtonRow>
        <Button
          variant="dangerTonal"
          label={t('discard.confirm')}
          onPress={onDiscard}
        />
        <Button label={t('discard.cancel')} onPress={onCancel} />
      </ButtonRow>
    </>
  );
}
