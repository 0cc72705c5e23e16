import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {showToast} from '../../../components/toast/showToast';
import type {Exercise} from '../../../types/exercises';

export function SourceCard({publisher, url}: Exercise['source']): ReactElement {
  const {t} = useTranslation(['exercises', 'common']);

  function showOpenError(): void {
    showToast({message: t('detail.openSourceFailed'), isError: true});
  }

  return (
    <Card>
      <AppText variant="secondaryLabel">
        {t('detail.source', {publisher})}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {t('common:disclaimer')}
      </AppText>
      {url !== null && (
        <Button
          label={t('detail.openSource')}
          icon={ExternalLink}
          variant="tonal"
          onPress={() => Linking.openURL(url).catch(showOpenError)}
        />
      )}
    </Card>
  );
}
